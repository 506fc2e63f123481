import type { RequestPreview } from '../../../api/schema';
import { Card, DetailRow, Notice } from '../../../components';
import { formatDayCount } from '../../../utils/dateRange';
import { abridgeNames } from '../../../utils/abridgeNames';
import { BalanceRow } from './BalanceRow';

const MAX_LISTED_NAMES = 3;

/** What the chosen dates cost and who else is away, or why they would be refused. */
export function LeavePreview({
  preview: { day_count, leave, fields },
}: {
  preview: RequestPreview;
}) {
  if (day_count === undefined || !leave) return null;
  const refusal = fields['data.start_date'] ?? fields['data.end_date'];
  if (refusal) return <Notice tone="amber" icon="alert-circle-outline" message={refusal} />;
  const awayNames = [...new Set(leave.others_away.map((absence) => absence.member_name))];

  return (
    <>
      <Card className="gap-2" aria-live="polite">
        <DetailRow label="Counts as" value={formatDayCount(day_count)} />
        <BalanceRow label="Balance after" balances={leave.balances} />
      </Card>
      {day_count === 0 && (
        <Notice message="You aren’t due to work on these days, so nothing is taken from your balance." />
      )}
      {awayNames.length > 0 && (
        <Notice
          icon="people-outline"
          message={`Also away: ${abridgeNames(awayNames, MAX_LISTED_NAMES)}`}
        />
      )}
    </>
  );
}
