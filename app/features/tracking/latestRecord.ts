import type { ClockRecord } from '../../api/schema';
import type { MemberQueue, QueuedClockRecord } from '../../store/queueStorage';

/** A clock record that is either still queued or stored by the server. */
export type KnownClockRecord = QueuedClockRecord & Pick<ClockRecord, 'device_at'>;

/** The member's latest clock record, from the queue and the last one that the server reported. */
export function getLatestRecord(
  { entries, lastAcceptedRecord }: MemberQueue,
  serverRecord?: ClockRecord,
): KnownClockRecord | undefined {
  const queuedRecord = entries
    .flatMap((entry) => (entry.kind === 'clock' ? entry.record : []))
    .at(-1);
  if (queuedRecord) return queuedRecord;
  if (!lastAcceptedRecord || !serverRecord) return lastAcceptedRecord ?? serverRecord;
  return Date.parse(serverRecord.at) > Date.parse(lastAcceptedRecord.at)
    ? serverRecord
    : lastAcceptedRecord;
}

/** The record's time by the phone's clock, which is comparable with `Date.now()` and with fixes. */
export function getDeviceTime(record: KnownClockRecord): number {
  return Date.parse(record.device_at ?? record.at);
}
