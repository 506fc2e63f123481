import type { RequestKind } from '../../api/schema';
import { useFormat } from '../../hooks';
import { useMoney } from '../../hooks/useMoney';
import { correctionKind, overtimeKind } from '../attendance/requestKinds';
import { expenseKind } from '../expenses/kind';
import { leaveKind } from '../leave/kind';
import { swapKind } from '../scheduling/swapKind';
import type { KindContext, KindDefinition } from './kindDefinition';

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
  correction: correctionKind,
  overtime: overtimeKind,
  swap: swapKind,
};

/** The context that the functions of a `KindDefinition` take. */
export function useKindContext(): KindContext {
  return { format: useFormat(), money: useMoney() };
}
