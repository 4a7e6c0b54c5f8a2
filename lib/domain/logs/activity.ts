import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { listAdjustmentsByTank, listSalesByTank } from '@/lib/domain/indexes';
import type { Records } from '@/lib/domain/records';
import type { LogEntry, Sale, StockAdjustment } from '@/lib/domain/schemas';
import { createIndex, groupBy } from '@/lib/domain/selectors';
import { sumCounts } from '@/lib/domain/stock/counts';
import { findGroup } from '@/lib/domain/stock/selectors';
import { parseDate, toCalendarDate } from '@/lib/utils/dates';
import { compareStrings } from '@/lib/utils/text';

import { listTankEntries } from './selectors';

/** One row of a tank's log. `date` is a timestamp. */
export type Activity = { date: string } & (
  | { kind: 'entry'; record: LogEntry }
  | { kind: 'sale'; record: Sale }
  | { kind: 'loss' | 'moveIn' | 'moveOut'; record: StockAdjustment }
);

export const ACTIVITY_CATEGORIES = [
  'maintenance',
  'breeding',
  'note',
  'sale',
  'loss',
  'move',
] as const;
export type ActivityCategory = (typeof ACTIVITY_CATEGORIES)[number];

export interface ActivitySection {
  /** True for the last `RECENT_DAY_COUNT` days; every other section is one calendar month. */
  isRecent: boolean;
  activities: Activity[];
}

export const RECENT_DAY_COUNT = 7;

/** A whole-group move is one record, stored under the tank that the group left. */
const listMovesByDestination = createIndex('stockAdjustment', (adjustment) =>
  adjustment.reason === 'move' ? adjustment.otherTankId : null
);

/** A record with only a calendar date sorts by its creation time if it was made on that day. */
function getActivityDate(calendarDate: string, createdAt: string): string {
  const isSameDay = toCalendarDate(new Date(createdAt)) === calendarDate;
  return isSameDay ? createdAt : parseDate(calendarDate).toISOString();
}

function getAdjustmentKind(adjustment: StockAdjustment, tankId: string) {
  switch (adjustment.reason) {
    case 'loss':
      return 'loss';
    case 'move':
      return adjustment.tankId === tankId ? 'moveOut' : 'moveIn';
    case 'transfer':
      return sumCounts(adjustment) < 0 ? 'moveOut' : 'moveIn';
    default:
      return null;
  }
}

/** The tank's log entries, sales, losses and moves, newest first. */
export function listTankActivities(records: Records, tankId: string): Activity[] {
  const entries = listTankEntries(records, tankId).map((record): Activity => ({
    kind: 'entry',
    record,
    date: record.date,
  }));
  const sales = listSalesByTank(records, tankId)
    .filter((sale) => !sale.undone)
    .map((record): Activity => ({
      kind: 'sale',
      record,
      date: getActivityDate(record.soldAt, record.createdAt),
    }));
  const adjustments = listAdjustmentsByTank(records, tankId)
    .concat(listMovesByDestination(records, tankId))
    .flatMap((record): Activity[] => {
      const kind = getAdjustmentKind(record, tankId);
      if (!kind || !findGroup(records, record.stockGroupId)) return [];
      return [{ kind, record, date: getActivityDate(record.date, record.createdAt) }];
    });
  return [...entries, ...sales, ...adjustments].sort(
    (left, right) =>
      compareStrings(right.date, left.date) ||
      compareStrings(right.record.createdAt, left.record.createdAt)
  );
}

export function getActivityCategory(activity: Activity): ActivityCategory {
  if (activity.kind === 'entry') return activity.record.type;
  return activity.kind === 'sale' || activity.kind === 'loss' ? activity.kind : 'move';
}

/** `activities` must be sorted newest first. */
export function splitIntoSections(activities: readonly Activity[], today: Date): ActivitySection[] {
  const recentStart = startOfDay(subDays(today, RECENT_DAY_COUNT - 1)).toISOString();
  const groups = groupBy(activities, ({ date }) => {
    if (date >= recentStart) return 'recent';
    const localDate = new Date(date);
    return `${localDate.getFullYear()}-${localDate.getMonth()}`;
  });
  return Array.from(groups, ([key, group]) => ({ isRecent: key === 'recent', activities: group }));
}
