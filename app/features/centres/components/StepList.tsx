import { useState } from 'react';

import type { StepType } from '../../../api/schema';
import {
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
        amountLabel="Minimum amount"
        daysLabel="Minimum days"
        shouldShowErrors={shouldShowErrors}
      />
      <FieldMessage hint="With a minimum, only requests that reach it get this step. With both, reaching either is enough." />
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
  shouldShowErrors,
  ...field
}: FieldProps<StepDraft[]> & { shouldShowErrors: boolean }) {
  const money = useMoney();
  return (
    <OrderedList
      {...field}
      noun="step"
      maxCount={MAX_STEP_COUNT}
      describeItem={(step, index) => ({
        title: `${index + 1}. ${describeApprover(step)}`,
        subtitle: describeCondition(toFlowStep(step, money), money),
        icon: STEP_TYPES.find(({ value }) => value === step.type)?.icon,
        tone: 'violet',
        isInvalid: shouldShowErrors && isStepInvalid(step, money),
      })}
      renderEditor={(step, update) => (
        <StepEditor step={step} update={update} shouldShowErrors={shouldShowErrors} />
      )}
      onAdd={() => field.onChange([...field.value, toStepDraft({ type: 'role' }, money)])}
    />
  );
}
