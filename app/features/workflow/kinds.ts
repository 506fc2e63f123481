import type { RequestKind } from '../../api/schema';
import { useFormat, useMoney } from '../../hooks';
import { correctionKind, overtimeKind } from '../attendance/requestKinds';
import { expenseKind } from '../expenses/kind';
import { leaveKind } from '../leave/kind';
import { swapKind } from '../scheduling/swapKind';
import type { KindContext, KindDefinition } from './kindDefinition';
import { serviceKind } from './serviceKind';

const generalKind: KindDefinition = {
  label: 'General',
  icon: 'document-text-outline',
  tone: 'blue',
};

/** Every request kind, in the order that "New request" offers them. */
export const KINDS: Record<RequestKind, KindDefinition> = {
  leave: leaveKind,
  expense: expenseKind,
  general: generalKind,
  service: serviceKind,
  correction: correctionKind,
  overtime: overtimeKind,
  swap: swapKind,
};

/** What the forms of a kind are for. The forms of a custom kind differ in purpose. */
export const KIND_DESCRIPTIONS: Partial<Record<RequestKind, string>> = {
  leave: 'Take time off',
  expense: 'Get back what you spent',
  correction: 'Fix a missing or wrong clock record',
  overtime: 'Have extra hours counted',
  swap: 'Offer a shift to a colleague',
};

/** Whether the forms of `kind` have no built-in fields. */
export function isCustomKind(kind: RequestKind): boolean {
  return kind === 'general' || kind === 'service';
}

/** The context that the functions of a `KindDefinition` take. */
export function useKindContext(): KindContext {
  return { format: useFormat(), money: useMoney() };
}
