import { formatDate } from '../../utils/dates';
import type { KindDefinition } from '../workflow/kindDefinition';
import { useUpcomingShifts } from './queries';
import { SwapRows, SwapSection } from './swap/SwapDetails';
import { SwapFields } from './swap/SwapFields';

function PrefetchShifts() {
  useUpcomingShifts();
  return null;
}

/** An offer of a shift to a colleague. */
export const swapKind: KindDefinition = {
  label: 'Shift swap',
  icon: 'swap-horizontal-outline',
  tone: 'blue',
  submitLabel: 'Send offer',
  summarise: ({ title, start_date }) => ({
    title,
    subtitle: start_date && formatDate(start_date),
  }),
  validate: ({ data }) => ({
    shift_id: data.shift_id ? undefined : 'Choose one of your shifts',
    colleague_id: data.colleague_id ? undefined : 'Choose a colleague',
  }),
  // The colleague's answer is the first step of the chain.
  isOfferTo: ({ swap, chain }, memberId) =>
    swap?.colleague.id === memberId && chain[0]?.state === 'current',
  Prefetch: PrefetchShifts,
  Fields: SwapFields,
  DetailRows: SwapRows,
  DetailSection: SwapSection,
};
