import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CountedContent } from '@/components/ui/CountLabel';
import { IconCircle } from '@/components/ui/IconCircle';
import { describeCount, formatSurvival, getCountUnit } from '@/hooks/breeding/wording';
import { useFormat } from '@/hooks/useFormat';
import {
  getStageIndex,
  type BroodTimeline,
  type TimelineStep,
} from '@/lib/domain/breeding/timeline';
import { BREEDING_EVENT_LABELS } from '@/lib/domain/logs/entryFields';
import { BREEDING_EVENTS, type Brood, type BreedingEvent } from '@/lib/domain/schemas';
import type { Formatter } from '@/lib/utils/formatter';
import { joinDetails } from '@/lib/utils/text';

import { DONE_APPEARANCE, getBroodAppearance } from './appearance';

interface StageRowProps {
  marker: ReactNode;
  label: string;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
  children: ReactNode;
}

function StageRow({ marker, label, isFirst, isLast, onPress, children }: StageRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-[60px] flex-row gap-3 px-3.5 active:bg-fill"
    >
      <View className="items-center gap-0.5">
        <View className={`w-0.5 flex-1 ${isFirst ? '' : 'bg-border'}`} />
        {marker}
        <View className={`w-0.5 flex-1 ${isLast ? '' : 'bg-border'}`} />
      </View>
      <View className="flex-1 flex-row items-center gap-3 py-2">{children}</View>
    </Pressable>
  );
}

/** "Dec 20 · after 5 days", "Dec 27 · 95% of 55". */
function describeStep(step: TimelineStep, timeline: BroodTimeline, format: Formatter): string {
  const { entry, survival, stageSurvival } = step;
  const firstHatch = timeline.steps.find((other) => other.entry.breedingEvent === 'hatch');
  const { incubationDays = 0 } = timeline;
  return joinDetails(
    format.formatDay(entry.date),
    step === firstHatch &&
      incubationDays > 0 &&
      `after ${format.formatCount(incubationDays, 'day')}`,
    stageSurvival &&
      stageSurvival.base !== survival?.base &&
      `${formatSurvival(stageSurvival.ratio, format)} of ${format.formatNumber(stageSurvival.base.count)}`
  );
}

interface BroodStagesProps {
  timeline: BroodTimeline;
  brood: Brood;
  /** Without it, the stages still to come are not listed. */
  onLogEvent?: (event: BreedingEvent) => void;
}

/** The entries of a brood, followed by the stages still to come. Skipped stages are omitted. */
export function BroodStages({ timeline, brood, onLogEvent }: BroodStagesProps) {
  const navigation = useNavigation();
  const format = useFormat();
  const { steps, stage } = timeline;
  const nextEvents = onLogEvent ? BREEDING_EVENTS.slice(getStageIndex(stage) + 1) : [];

  function renderStep(step: TimelineStep, index: number) {
    const { entry, survival } = step;
    const { id: entryId, tankId, breedingEvent, count, text } = entry;
    const isLatest = index === steps.length - 1;
    const title = BREEDING_EVENT_LABELS[breedingEvent];
    const subtitle = describeStep(step, timeline, format);
    const countedEntry = count === null ? undefined : { ...entry, count };
    const survivalText = survival && formatSurvival(survival.ratio, format);
    const labelParts = [
      title,
      subtitle,
      countedEntry && describeCount(countedEntry, format),
      survivalText && `${survivalText} survival`,
      text,
    ];
    const appearance = isLatest ? getBroodAppearance(brood, breedingEvent) : DONE_APPEARANCE;
    const content = (
      <>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="meta">{subtitle}</AppText>
        {!!text && (
          <AppText variant="meta" numberOfLines={2} className="italic">
            {text}
          </AppText>
        )}
      </>
    );
    return (
      <StageRow
        key={entryId}
        marker={<IconCircle {...appearance} />}
        label={labelParts.filter(Boolean).join(', ')}
        isFirst={index === 0}
        isLast={isLatest && nextEvents.length === 0}
        onPress={() => navigation.navigate('LogEntryForm', { tankId, entryId })}
      >
        {countedEntry ? (
          <CountedContent
            count={countedEntry.count}
            unit={survivalText ?? getCountUnit(countedEntry)}
          >
            {content}
          </CountedContent>
        ) : (
          <View className="flex-1">{content}</View>
        )}
      </StageRow>
    );
  }

  if (steps.length + nextEvents.length === 0) return null;
  return (
    <Card padding="none" className="py-1.5">
      {steps.map(renderStep)}
      {nextEvents.map((event, index) => (
        <StageRow
          key={event}
          marker={
            <View className="size-10 items-center justify-center rounded-full border border-dashed border-outline">
              <AppIcon icon={Plus} size={18} />
            </View>
          }
          label={`Add ${BREEDING_EVENT_LABELS[event].toLowerCase()} entry`}
          isFirst={steps.length + index === 0}
          isLast={index === nextEvents.length - 1}
          onPress={() => onLogEvent?.(event)}
        >
          <AppText variant="rowTitle" color="muted">
            {BREEDING_EVENT_LABELS[event]}
          </AppText>
        </StageRow>
      ))}
    </Card>
  );
}
