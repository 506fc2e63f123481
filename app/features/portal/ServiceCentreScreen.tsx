import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  EmptyState,
  IconButton,
  ListRow,
  QueryState,
  Screen,
  SearchBar,
  SectionHeader,
} from '../../components';
import { useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { describeForm, getFormIcon } from '../workflow/describeForm';
import { useFormTemplates } from '../workflow/queries';
import { getAdminGroup, getModuleGroups, matchesEntry } from './catalogue';
import type { CatalogueGroup } from './catalogueGroups';
import { RowSection } from './components/RowSection';
import { ShortcutGrid } from './components/ShortcutGrid';

function GroupGrid({ title, entries }: CatalogueGroup) {
  return (
    <>
      <SectionHeader title={title} />
      <ShortcutGrid entries={entries} />
    </>
  );
}

function GroupRows({ title, entries }: CatalogueGroup) {
  const navigation = useNavigation();
  return (
    <RowSection title={title}>
      {entries.map(({ screen, ...row }) => (
        <ListRow
          key={screen}
          {...row}
          onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
        />
      ))}
    </RowSection>
  );
}

/** The searchable catalogue of everything that the member can do. */
export function ServiceCentreScreen({ navigation }: ScreenProps<'ServiceCentre'>) {
  const member = useMember();
  const [search, setSearch] = useState('');
  const templates = useFormTemplates();
  const filterGroup = ({ title, entries }: CatalogueGroup) => ({
    title,
    entries: entries.filter((entry) => matchesEntry(entry, search)),
  });
  const moduleGroups = getModuleGroups(member)
    .map(filterGroup)
    .filter(({ entries }) => entries.length > 0);
  const adminGroup = filterGroup(getAdminGroup(member));
  const forms = (templates.data ?? [])
    .map((template) => ({
      ...getFormIcon(template.kind, template.name),
      id: template.id,
      title: template.name,
      subtitle: describeForm(template),
      keywords: 'new request form',
    }))
    .filter((form) => matchesEntry(form, search));
  const hasMatches = moduleGroups.length + adminGroup.entries.length + forms.length > 0;

  return (
    <Screen
      title="Service centre"
      action={
        <IconButton
          icon="star-outline"
          label="Choose Portal shortcuts"
          onPress={() => navigation.navigate('Shortcuts')}
        />
      }
    >
      <SearchBar placeholder="What do you need?" onSearch={setSearch} />
      {moduleGroups.map((group) =>
        search ? (
          <GroupRows key={group.title} {...group} />
        ) : (
          <GroupGrid key={group.title} {...group} />
        ),
      )}
      <QueryState query={templates}>
        {() => (
          <RowSection title="Start a request">
            {forms.map(({ id, ...row }) => (
              <ListRow
                key={id}
                {...row}
                onPress={() => navigation.navigate('RequestForm', { templateId: id })}
              />
            ))}
          </RowSection>
        )}
      </QueryState>
      <GroupRows {...adminGroup} />
      {!hasMatches && (
        <EmptyState
          icon="search-outline"
          tone="grey"
          title="No matches"
          message="Try another word, such as holiday, receipt or room."
        />
      )}
    </Screen>
  );
}
