import { CommonActions } from '@react-navigation/native';
import { Fragment } from 'react';

import { ListCard, ListRow, NotAvailable, Screen, SectionHeader } from '../../components';
import { useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { getAdminSections } from './adminSections';

/** The hub of everything that an admin configures. HR and finance see their own rows. */
export function AdminScreen({ navigation }: ScreenProps<'Admin'>) {
  const sections = getAdminSections(useMember());
  return (
    <Screen title="Admin">
      {sections.length === 0 && <NotAvailable />}
      {sections.map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <ListCard>
            {rows.map(({ screen, ...row }) => (
              <ListRow
                key={screen}
                {...row}
                onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
