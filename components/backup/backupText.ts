import type { RecordCounts } from '@/lib/transfer/backup/snapshotSummary';
import type { Formatter } from '@/lib/utils/formatter';
import { joinDetails } from '@/lib/utils/text';

/** "Yesterday, 9:41 PM". */
export function formatMoment(format: Formatter, date: Date | string): string {
  return `${format.formatDay(date)}, ${format.formatTime(date)}`;
}

/** "38 tanks · 52 groups · 1,204 log entries". */
export function describeContents({ formatCount }: Formatter, counts: RecordCounts): string {
  const { tank = 0, stockGroup = 0, logEntry = 0 } = counts;
  return joinDetails(
    formatCount(tank, 'tank'),
    stockGroup > 0 && formatCount(stockGroup, 'group'),
    logEntry > 0 && formatCount(logEntry, 'log entry', 'log entries')
  );
}
