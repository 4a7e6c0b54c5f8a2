import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Egg from 'lucide-react-native/icons/egg';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Wrench from 'lucide-react-native/icons/wrench';

import { EVENT_APPEARANCES } from '@/components/stock/appearance';
import type { Tone } from '@/components/ui/theme';
import { describeSale } from '@/hooks/sales/wording';
import { describeAdjustment, describeCounts, getTankName } from '@/hooks/stock/wording';
import type { Activity } from '@/lib/domain/logs/activity';
import { BREEDING_EVENT_LABELS } from '@/lib/domain/logs/entryFields';
import { getReadingStatus, isOutOfRange, listReadingValues } from '@/lib/domain/logs/readings';
import { formatPercentage, formatReading } from '@/lib/domain/logs/readingText';
import type { Records } from '@/lib/domain/records';
import type { LogEntry, StockAdjustment, Tank } from '@/lib/domain/schemas';
import { getGroupName } from '@/lib/domain/stock/selectors';
import type { Formatter } from '@/lib/utils/formatter';
import { joinDetails } from '@/lib/utils/text';

const MAX_EXCERPT_LENGTH = 140;

export interface ActivityContent {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
  /** The readings that are out of range; `subtitle` omits them. */
  warnings?: string[];
}

interface ContentContext {
  records: Records;
  tank: Tank;
  format: Formatter;
}

/** Cuts between code points, so that an emoji is never split. */
function getExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}

function findGroupName(records: Records, groupId: string | null): string | undefined {
  const group = groupId === null ? undefined : records.stockGroup.get(groupId);
  return group && getGroupName(group);
}

function describeEntry(
  entry: LogEntry,
  { records, tank, format }: ContentContext
): ActivityContent {
  const text = getExcerpt(entry.text);

  if (entry.type === 'breeding') {
    const event = entry.breedingEvent ? BREEDING_EVENT_LABELS[entry.breedingEvent] : 'Breeding';
    const title = joinDetails(event, entry.count !== null && format.formatNumber(entry.count));
    const subtitle = joinDetails(findGroupName(records, entry.breedingGroupId), text);
    return { icon: Egg, tone: 'violet', title, subtitle };
  }

  const warnings: string[] = [];
  const readings: string[] = [];
  for (const readingValue of listReadingValues(entry)) {
    const status = getReadingStatus(tank, readingValue.reading, readingValue.value);
    const readingText = formatReading(format, readingValue);
    if (isOutOfRange(status)) warnings.push(readingText);
    // Non-breaking spaces keep a value on the line of its label.
    else readings.push(readingText.replaceAll(' ', '\u00a0'));
  }
  // An entry made by a reminder has the reminder's title as its text, which may add nothing.
  const isRedundant = /^(\d+% )?water change( \d+%)?$/i.test(text);
  const details = { subtitle: joinDetails(...readings, !isRedundant && text), warnings };

  if (entry.waterChangePct !== null) {
    const title = `${formatPercentage(format, entry.waterChangePct)} water change`;
    return { icon: Droplets, tone: 'cyan', title, ...details };
  }
  if (readings.length + warnings.length > 0) {
    return { icon: FlaskConical, tone: 'green', title: 'Water test', ...details };
  }
  return entry.type === 'note'
    ? { icon: NotebookPen, tone: 'gray', title: text, subtitle: 'Note' }
    : { icon: Wrench, tone: 'cyan', title: text, subtitle: 'Maintenance' };
}

/** A whole-group move is one record for both tanks, so its direction comes from `kind`. */
function describeGroupMove(
  kind: Activity['kind'],
  move: StockAdjustment,
  { records, format }: ContentContext
) {
  const direction =
    kind === 'moveIn'
      ? `from ${getTankName(records, move.tankId)}`
      : `to ${getTankName(records, move.otherTankId)}`;
  return `Moved ${describeCounts(move, format)} ${direction}`;
}

export function describeActivity(activity: Activity, context: ContentContext): ActivityContent {
  const { kind, record } = activity;
  if (kind === 'entry') return describeEntry(record, context);
  const { records, format } = context;
  const groupName = findGroupName(records, record.stockGroupId);

  if (kind === 'sale') {
    const subtitle = joinDetails(groupName, record.channel);
    return { ...EVENT_APPEARANCES.sale, title: describeSale(record, format), subtitle };
  }
  return {
    ...EVENT_APPEARANCES[record.reason],
    title:
      record.reason === 'move'
        ? describeGroupMove(kind, record, context)
        : describeAdjustment(records, record, format),
    subtitle: joinDetails(groupName, getExcerpt(record.note)),
  };
}
