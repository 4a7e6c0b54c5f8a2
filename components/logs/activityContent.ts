import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Droplets from 'lucide-react-native/icons/droplets';
import Egg from 'lucide-react-native/icons/egg';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Tone } from '@/components/ui/theme';
import { listPhotosByOwner } from '@/lib/domain/indexes';
import type { Activity } from '@/lib/domain/logs/activity';
import { BREEDING_EVENT_LABELS } from '@/lib/domain/logs/entryFields';
import { getReadingStatus, isOutOfRange, listReadingValues } from '@/lib/domain/logs/readings';
import { formatPercentage, formatReading } from '@/lib/domain/logs/readingText';
import type { Records } from '@/lib/domain/records';
import type { LogEntry, Tank } from '@/lib/domain/schemas';
import { sumCounts } from '@/lib/domain/stock/counts';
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
  const photoCount = listPhotosByOwner(records, entry.id).length;
  const photos = photoCount > 0 && format.formatCount(photoCount, 'photo');

  if (entry.type === 'breeding') {
    const event = entry.breedingEvent ? BREEDING_EVENT_LABELS[entry.breedingEvent] : 'Breeding';
    const title = joinDetails(event, entry.count !== null && format.formatNumber(entry.count));
    const subtitle = joinDetails(findGroupName(records, entry.breedingGroupId), text, photos);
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
  const details = { subtitle: joinDetails(...readings, !isRedundant && text, photos), warnings };

  if (entry.waterChangePct !== null) {
    const title = `${formatPercentage(format, entry.waterChangePct)} water change`;
    return { icon: Droplets, tone: 'cyan', title, ...details };
  }
  if (readings.length + warnings.length > 0) {
    return { icon: FlaskConical, tone: 'green', title: 'Water test', ...details };
  }
  return entry.type === 'note'
    ? { icon: NotebookPen, tone: 'gray', title: text, subtitle: joinDetails('Note', photos) }
    : { icon: Wrench, tone: 'cyan', title: text, subtitle: joinDetails('Maintenance', photos) };
}

export function describeActivity(activity: Activity, context: ContentContext): ActivityContent {
  if (activity.kind === 'entry') return describeEntry(activity.record, context);
  const { records, tank, format } = context;
  const groupName = findGroupName(records, activity.record.stockGroupId);
  const fishCount = format.formatNumber(Math.abs(sumCounts(activity.record)));

  if (activity.kind === 'sale') {
    const { price, currency, channel } = activity.record;
    const title = `Sold ${fishCount} for ${format.formatShortMoney(price, currency)}`;
    return { icon: HandCoins, tone: 'green', title, subtitle: joinDetails(groupName, channel) };
  }

  const { tankId, otherTankId, note } = activity.record;
  const subtitle = joinDetails(groupName, getExcerpt(note));
  if (activity.kind === 'loss') {
    return { icon: HeartCrack, tone: 'red', title: `Lost ${fishCount} fish`, subtitle };
  }
  const otherId = tankId === tank.id ? otherTankId : tankId;
  const otherName = (otherId && records.tank.get(otherId)?.name) ?? 'another tank';
  const direction = activity.kind === 'moveIn' ? 'in from' : 'out to';
  return {
    icon: ArrowRightLeft,
    tone: 'blue',
    title: `Moved ${fishCount} ${direction} ${otherName}`,
    subtitle,
  };
}
