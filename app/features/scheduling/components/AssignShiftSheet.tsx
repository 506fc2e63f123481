import { View } from 'react-native';

import type { Shift } from '../../../api/schema';
import { Badge, Button, EmptyState, Notice, QueryState, Sheet, Text } from '../../../components';
import { useApi, useApiAction, useFormat, useIsOffline } from '../../../hooks';
import { createId } from '../../../utils/createId';
import { formatDate } from '../../../utils/dates';
import { useShiftTemplates } from '../queries';
import { TemplateRow } from './TemplateRow';

/** One member on one date, with their shift if they have one. */
export interface ShiftSlot {
  memberId: string;
  memberName?: string;
  date: string;
  shift?: Shift;
}

interface ShiftOptionsProps {
  slot: ShiftSlot;
  onClose: () => void;
}

function ShiftOptions({ slot: { memberId, memberName, date, shift }, onClose }: ShiftOptionsProps) {
  const api = useApi();
  const isOffline = useIsOffline();
  const { getToday } = useFormat();
  const templates = useShiftTemplates();
  const assign = useApiAction({
    request: (template_id: string) =>
      shift
        ? api.patch('/shifts/{id}', { path: { id: shift.id }, body: { template_id } })
        : api.post('/shifts', { body: { id: createId(), member_id: memberId, date, template_id } }),
    successMessage: shift ? 'Shift changed' : 'Shift assigned',
    onSuccess: onClose,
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
    onSuccess: onClose,
  });

  function handleSelect(templateId: string) {
    if (templateId === shift?.template_id) onClose();
    else void assign.run(templateId);
  }

  return (
    <>
      {memberName ? <Text color="muted">{`Choose a shift for ${memberName}.`}</Text> : null}
      {isOffline && <Notice tone="amber" message="Reconnect to change this shift." />}
      {date < getToday() && (
        <Notice message="This day has passed, so a change also affects its attendance status." />
      )}
      <QueryState query={templates}>
        {(items) => (
          <View
            aria-busy={assign.isPending}
            className={assign.isPending || isOffline ? 'opacity-50' : 'opacity-100'}
          >
            {items.map((template) => (
              <TemplateRow
                key={template.id}
                template={template}
                trailing={
                  template.id === shift?.template_id ? (
                    <Badge label="Assigned" tone="blue" icon="checkmark" />
                  ) : undefined
                }
                onPress={isOffline ? undefined : () => handleSelect(template.id)}
              />
            ))}
            {items.length === 0 && (
              <EmptyState
                icon="time-outline"
                title="No shift templates"
                message="An admin can add them in Admin, under Shift templates."
              />
            )}
          </View>
        )}
      </QueryState>
      {shift && (
        <Button
          label="Clear shift"
          variant="danger"
          isLoading={clear.isPending}
          isDisabled={isOffline}
          onPress={() => clear.run(shift.id)}
        />
      )}
    </>
  );
}

/** Assigns, changes or clears the shift of `slot`. */
export function AssignShiftSheet({ isOpen, ...props }: ShiftOptionsProps & { isOpen: boolean }) {
  return (
    <Sheet title={formatDate(props.slot.date, 'long')} isOpen={isOpen} onClose={props.onClose}>
      <ShiftOptions {...props} />
    </Sheet>
  );
}
