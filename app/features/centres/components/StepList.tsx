import { useState } from 'react';

import type { StepType } from '../../../api/schema';
import {
  Button,
  FieldMessage,
  PickerField,
  SegmentedControl,
  SelectField,
  type FieldProps,
  type IconName,
} from '../../../components';
import { useMoney } from '../../../hooks';
import { MemberSheet } from '../../organisation/components/MemberSheet';
import { STEP_ROLES } from '../../workflow/describeChain';
import {
  describeApprover,
  describeCondition,
  isApproverMissing,
  isStepInvalid,
  MAX_STEP_COUNT,
  toFlowStep,
  toStepDraft,
  type StepDraft,
} from '../stepDrafts';
import { OrderedList } from './OrderedList';
import { ThresholdFields } from './ThresholdFields';

const STEP_TYPES: { value: StepType; label: string; icon: IconName }[] = [
  { value: 'manager', label: 'Manager', icon: 'git-network-outline' },
  { value: 'role', label: 'Role', icon: 'people-outline' },
  { value: 'member', label: 'Person', icon: 'person-outline' },
];

interface StepEditorProps {
  step: StepDraft;
  update: (changes: Partial<StepDraft>) => void;
  shouldShowErrors: boolean;
}

function StepEditor({ step, update, shouldShowErrors }: StepEditorProps) {
  const [isChoosingMember, setIsChoosingMember] = useState(false);
  const error = shouldShowErrors && isApproverMissing(step) ? 'Choose who approves' : undefined;

  return (
    <>
      <SegmentedControl
        options={STEP_TYPES}
        value={step.type}
        onChange={(type) =>
          type !== step.type && update({ type, ref: undefined, ref_name: undefined })
        }
      />
      {step.type === 'manager' && (
        <FieldMessage hint="The manager of whoever submits the request." />
      )}
      {step.type === 'role' && (
        <SelectField<string | undefined>
          label="Approvers"
          hint="All of them are asked, and the first answer counts."
          options={STEP_ROLES}
          value={step.ref}
          error={error}
          onChange={(ref) => update({ ref })}
        />
      )}
      {step.type === 'member' && (
        <PickerField
          label="Approver"
          icon="chevron-down"
          valueLabel={step.ref_name}
          error={error}
          onPress={() => setIsChoosingMember(true)}
        />
      )}
      <ThresholdFields
        value={step}
        onChange={update}
        amountLabel="Only from this amount"
        daysLabel="Or from this many days"
        placeholder="No condition"
        shouldShowErrors={shouldShowErrors}
      />
      <MemberSheet
        title="Approver"
        isOpen={isChoosingMember}
        onClose={() => setIsChoosingMember(false)}
        selectedIds={step.ref ? [step.ref] : []}
        onSelect={({ id, name }) => {
          setIsChoosingMember(false);
          update({ ref: id, ref_name: name });
        }}
      />
    </>
  );
}

/** Adds, edits, reorders and removes the steps of a flow. */
export function StepList({
  value: steps,
  onChange,
  error,
  shouldShowErrors,
}: FieldProps<StepDraft[]> & { shouldShowErrors: boolean }) {
  const money = useMoney();
  const isFull = steps.length >= MAX_STEP_COUNT;
  return (
    <>
      <OrderedList
        items={steps}
        onChange={onChange}
        noun="step"
        describeItem={(step, index) => ({
          title: `${index + 1}. ${describeApprover(step)}`,
          subtitle: describeCondition(toFlowStep(step, money), money),
          icon: STEP_TYPES.find(({ value }) => value === step.type)?.icon,
          tone: 'violet',
        })}
        isInvalid={(step) => shouldShowErrors && isStepInvalid(step, money)}
        renderEditor={(step, update) => (
          <StepEditor step={step} update={update} shouldShowErrors={shouldShowErrors} />
        )}
      />
      <Button
        label="Add a step"
        icon="add"
        variant="secondary"
        isDisabled={isFull}
        onPress={() => onChange([...steps, toStepDraft({ type: 'role' }, money)])}
      />
      <FieldMessage
        error={error}
        hint={isFull ? `A flow holds up to ${MAX_STEP_COUNT} steps.` : undefined}
      />
    </>
  );
}
