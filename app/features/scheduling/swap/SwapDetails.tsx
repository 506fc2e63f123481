import type { Shift, SwapContext } from '../../../api/schema';
import { DetailRow, Notice } from '../../../components';
import { useFormat } from '../../../hooks';
import type { KindDetailProps } from '../../workflow/kindDefinition';
import { formatShiftHours, getShiftTitle } from '../shiftHours';
import { explainWarnings } from '../warnings';

/** What speaks against `swap`. In an exchange, the server does not say whom a warning concerns. */
export function SwapWarnings({
  swap: { warnings, colleague, colleague_shift },
}: {
  swap: SwapContext;
}) {
  if (warnings.length === 0) return null;
  const subject = colleague_shift ? 'One of the two' : colleague.name;
  return (
    <Notice tone="amber" icon="warning-outline" message={explainWarnings(warnings, subject)} />
  );
}

/** The colleague and the shifts that change hands. */
export function SwapRows({ detail: { swap } }: KindDetailProps) {
  const format = useFormat();
  if (!swap) return null;
  const formatShift = (shift: Shift) =>
    [getShiftTitle(shift), formatShiftHours(shift, format), shift.site_name]
      .filter(Boolean)
      .join('\n');
  return (
    <>
      <DetailRow label="Gives" value={formatShift(swap.shift)} />
      <DetailRow label="To" value={swap.colleague.name} />
      <DetailRow
        label="In exchange"
        value={swap.colleague_shift ? formatShift(swap.colleague_shift) : 'Nothing'}
      />
    </>
  );
}

/** The warnings of a swap that awaits a decision. */
export function SwapSection({ request, detail: { swap } }: KindDetailProps) {
  return swap && request.state === 'pending' ? <SwapWarnings swap={swap} /> : null;
}
