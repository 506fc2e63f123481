import { CommonActions } from '@react-navigation/native';
import { Fragment } from 'react';

import { ListCard, ListRow, Screen, SectionHeader } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { ADMIN_SECTIONS } from './adminSections';

/** The hub of everything that an admin configures. */
export function AdminScreen({ navigation }: ScreenProps<'Admin'>) {
  return (
    <Screen title="Admin">
      {ADMIN_SECTIONS.map(({ title, rows }) => (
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
