import type { FlowStep } from '../../api/schema';
import { createId } from '../../utils/createId';
import { formatDayCount } from '../../utils/dateRange';
import type { Money } from '../../utils/money';
import { getStepRole } from '../workflow/describeChain';
import { parseNumber } from '../workflow/form/parseNumber';

export const MAX_STEP_COUNT = 10;
const MAX_AMOUNT_MINOR = 500_000_000;
const DAY_COUNT_RANGE = { min: 0.5, max: 366 };

/** An amount and a number of days, as typed. Either can be blank. */
export interface Thresholds {
  amountText: string;
  daysText: string;
}

/** A step while it is edited. */
export interface StepDraft extends Pick<FlowStep, 'type' | 'ref' | 'ref_name'>, Thresholds {
  id: string;
}

/** `step` in its editable form. */
export function toStepDraft(
  { min_amount_minor, min_days, ...step }: FlowStep,
  money: Money,
): StepDraft {
  return {
    ...step,
    id: createId(),
    amountText: min_amount_minor === undefined ? '' : money.toInputText(min_amount_minor),
    daysText: min_days?.toString() ?? '',
  };
}

function parseAmount(text: string, money: Money): { value?: number; error?: string } {
  if (text.trim() === '') return {};
  const { amountMinor, error } = money.parse(text);
  if (amountMinor && amountMinor > MAX_AMOUNT_MINOR) {
    return { error: `Enter at most ${money.format(MAX_AMOUNT_MINOR)}` };
  }
  return { value: amountMinor, error };
}

function parseDayCount(text: string): { value?: number; error?: string } {
  if (text.trim() === '') return {};
  const { value, error } = parseNumber(text);
  const { min, max } = DAY_COUNT_RANGE;
  if (value !== undefined && (value < min || value > max)) {
    return { error: `Enter between half a day and ${max} days` };
  }
  return { value, error };
}

/** The value or error of each threshold. A blank one has neither. */
export function parseThresholds({ amountText, daysText }: Thresholds, money: Money) {
  return { amount: parseAmount(amountText, money), dayCount: parseDayCount(daysText) };
}

/** `draft` as it is sent. */
export function toFlowStep(draft: StepDraft, money: Money): FlowStep {
  const { amount, dayCount } = parseThresholds(draft, money);
  return {
    type: draft.type,
    ref: draft.ref,
    min_amount_minor: amount.value,
    min_days: dayCount.value,
  };
}

/** Whether `draft` is a role or member step that names nobody. */
export function isApproverMissing({ type, ref }: StepDraft): boolean {
  return type !== 'manager' && !ref;
}

/** Whether `draft` cannot be saved. */
export function isStepInvalid(draft: StepDraft, money: Money): boolean {
  const { amount, dayCount } = parseThresholds(draft, money);
  return isApproverMissing(draft) || Boolean(amount.error ?? dayCount.error);
}

/** "Manager", "Finance" or a member's name. */
export function describeApprover(step: Pick<FlowStep, 'type' | 'ref' | 'ref_name'>): string {
  return getStepRole(step) ?? step.ref_name ?? 'New step';
}

/** "Always", or "From £250.00 or 5 days". */
export function describeCondition({ min_amount_minor, min_days }: FlowStep, money: Money): string {
  const thresholds = [
    min_amount_minor && money.format(min_amount_minor),
    min_days && formatDayCount(min_days),
  ].filter(Boolean);
  return thresholds.length === 0 ? 'Always' : `From ${thresholds.join(' or ')}`;
}

/** "Manager, then Finance" */
export function describeSteps(steps: FlowStep[]): string {
  return steps.map(describeApprover).join(', then ');
}
