import { View } from 'react-native';

import type { ShiftOption } from '../../../api/schema';
import { Badge, Button, Notice, QueryState, useConfirm } from '../../../components';
import { useApi, useApiAction, useFormat } from '../../../hooks';
import { SHIFT_WARNINGS } from '../../../theme';
import { createId } from '../../../utils/createId';
import { formatDate } from '../../../utils/dates';
import type { ScheduleCell } from '../grid/GridRow';
import { useShiftOptions } from '../queries';
import { explainWarnings } from '../warnings';
import { NoTemplates } from './NoTemplates';
import { TemplateRow } from './TemplateRow';

function OptionBadges({ option, isAssigned }: { option: ShiftOption; isAssigned: boolean }) {
  return (
    <View className="items-end gap-1">
      {isAssigned && <Badge label="Assigned" tone="blue" icon="checkmark" />}
      {option.warnings.map((warning) => (
        <Badge key={warning} {...SHIFT_WARNINGS[warning]} icon="warning-outline" />
      ))}
    </View>
  );
}

/** Assigns, changes or clears the shift of `cell`. A template with warnings asks first. */
export function ShiftEditor({ cell, onDone }: { cell: ScheduleCell; onDone: () => void }) {
  const { row, date, shift } = cell;
  const api = useApi();
  const confirm = useConfirm();
  const { getToday } = useFormat();
  const query = useShiftOptions(row.member_id, date);
  const templates = query.data?.options.map(({ template }) => template) ?? [];
  const assign = useApiAction({
    request: (template_id: string) =>
      shift
        ? api.patch('/shifts/{id}', { path: { id: shift.id }, body: { template_id } })
        : api.post('/shifts', {
            body: { id: createId(), member_id: row.member_id, date, template_id },
          }),
    successMessage: shift ? 'Shift changed' : 'Shift assigned',
    onSuccess: onDone,
  });
  const clear = useApiAction({
    request: (id: string) => api.delete('/shifts/{id}', { path: { id } }),
    confirmation: {
      title: 'Clear this shift?',
      message: `${formatDate(date, 'long')} becomes a day off. Any clock records stay.`,
      confirmLabel: 'Clear',
      isDestructive: true,
    },
    successMessage: 'Shift cleared',
    onSuccess: onDone,
  });

  async function handleSelect({ template, warnings }: ShiftOption) {
    if (template.id === shift?.template_id) return onDone();
    const isConfirmed =
      warnings.length === 0 ||
      (await confirm({
        title: `Assign ${template.name}?`,
        message: explainWarnings(warnings, row.name),
        confirmLabel: 'Assign anyway',
      }));
    if (isConfirmed) await assign.run(template.id);
  }

  return (
    <>
      {date < getToday() && (
        <Notice message="This day has passed, so a change also affects its attendance status." />
      )}
      <QueryState query={query}>
        {({ options }) => (
          <View
            aria-busy={assign.isPending}
            className={assign.isPending ? 'opacity-50' : 'opacity-100'}
          >
            {options.map((option) => (
              <TemplateRow
                key={option.template.id}
                template={option.template}
                templates={templates}
                trailing={
                  <OptionBadges
                    option={option}
                    isAssigned={option.template.id === shift?.template_id}
                  />
                }
                onPress={() => void handleSelect(option)}
              />
            ))}
            {options.length === 0 && <NoTemplates onLeave={onDone} />}
          </View>
        )}
      </QueryState>
      {shift && (
        <Button
          label="Clear shift"
          variant="danger"
          isLoading={clear.isPending}
          onPress={() => clear.run(shift.id)}
        />
      )}
    </>
  );
}
