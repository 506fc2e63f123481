import { useState } from 'react';

import {
  Button,
  FieldMessage,
  ListCard,
  Notice,
  QueryState,
  Screen,
  SectionHeader,
  SegmentedControl,
  SwitchField,
  Text,
} from '../../../components';
import { useIsOffline } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { MultiMemberField } from '../../organisation/components/MemberField';
import { NoTemplates } from '../components/NoTemplates';
import { getTemplateIcon } from '../grid/shiftStyles';
import { useShiftTemplates } from '../queries';
import { describeTemplate } from '../shiftHours';
import { formatWeek } from '../week';

const AUDIENCES = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'chosen', label: 'Choose people' },
] as const;

const HEADCOUNT_RULE =
  'Fills the number of people that each shift needs, sharing nights and weekends evenly.';
const ROTATION_RULE = 'Rotates these shifts through everyone’s empty days.';
const LIMITS =
  'It keeps existing shifts, skips leave, leaves the minimum rest and gives nobody more than 6 shifts.';

/** Chooses the members and templates that auto-fill uses. */
export function AutofillScreen({ navigation, route }: ScreenProps<'Autofill'>) {
  const { weekStart, memberId } = route.params;
  const isOffline = useIsOffline();
  const query = useShiftTemplates();
  const [audience, setAudience] = useState<'everyone' | 'chosen'>(memberId ? 'chosen' : 'everyone');
  const [memberIds, setMemberIds] = useState(memberId ? [memberId] : []);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const templates = (query.data ?? []).filter(({ id }) => !excludedIds.includes(id));
  const hasHeadcount = templates.some(({ required_headcount }) => required_headcount.some(Boolean));
  const lacksMembers = audience === 'chosen' && memberIds.length === 0;

  function toggleTemplate(id: string, isIncluded: boolean) {
    setExcludedIds(isIncluded ? excludedIds.filter((other) => other !== id) : [...excludedIds, id]);
  }

  function handlePreview() {
    setIsSubmitted(true);
    if (lacksMembers || templates.length === 0) return;
    navigation.navigate('SchedulePreview', {
      source: 'autofill',
      weekStart,
      memberIds: audience === 'chosen' ? memberIds : undefined,
      templateIds: templates.map(({ id }) => id),
    });
  }

  return (
    <Screen
      title="Auto-fill"
      footer={
        <Button
          label="Preview"
          isDisabled={isOffline || !query.data?.length}
          onPress={handlePreview}
        />
      }
    >
      <Text variant="section" className="text-center">
        {formatWeek(weekStart)}
      </Text>
      <SegmentedControl options={AUDIENCES} value={audience} onChange={setAudience} />
      {audience === 'chosen' && (
        <MultiMemberField
          label="People"
          value={memberIds}
          onChange={setMemberIds}
          filter={{ team_only: true }}
          error={isSubmitted && lacksMembers ? 'Choose at least one person' : undefined}
        />
      )}
      <SectionHeader title="Shifts to use" />
      <QueryState query={query}>
        {(allTemplates) =>
          allTemplates.length === 0 ? (
            <NoTemplates />
          ) : (
            <>
              <ListCard>
                {allTemplates.map((template) => (
                  <SwitchField
                    key={template.id}
                    {...getTemplateIcon(template, allTemplates)}
                    label={template.name}
                    hint={describeTemplate(template)}
                    value={!excludedIds.includes(template.id)}
                    onChange={(isIncluded) => toggleTemplate(template.id, isIncluded)}
                  />
                ))}
              </ListCard>
              <FieldMessage
                error={templates.length === 0 ? 'Choose at least one shift' : undefined}
              />
              <Notice
                icon="sparkles-outline"
                message={`${hasHeadcount ? HEADCOUNT_RULE : ROTATION_RULE} ${LIMITS}`}
              />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
