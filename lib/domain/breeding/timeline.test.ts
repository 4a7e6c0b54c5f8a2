import { BreedingFixture } from '@/dev/testing/BreedingFixture';
import type { BreedingEvent } from '@/lib/domain/schemas';

import { getTimeline } from './timeline';

/** Logs the events in one brood, each `dayCount` days after the previous one. */
function buildTimeline(...events: [BreedingEvent, number | null, dayCount?: number][]) {
  const fixture = new BreedingFixture();
  const broodId = fixture.addBrood(fixture.tankId, [fixture.groupId]);
  for (const [event, count, dayCount = 1] of events) {
    fixture.advanceDays(dayCount);
    fixture.logEvent(event, count, { broodId });
  }
  return getTimeline(fixture.records, broodId);
}

it('gives survival from the start and from the previous count', () => {
  const { steps } = buildTimeline(['eggs', 100], ['hatch', 50], ['fryCount', 40]);

  expect(steps.map((step) => [step.survival?.ratio, step.stageSurvival?.ratio])).toEqual([
    [undefined, undefined],
    [0.5, 0.5],
    [0.4, 0.8],
  ]);
});

it('limits survival to 1 when a count rises', () => {
  expect(buildTimeline(['eggs', 40], ['hatch', 50]).survival?.ratio).toBe(1);
});

it('measures survival against the largest earlier count', () => {
  expect(buildTimeline(['eggs', 40], ['hatch', 50], ['fryCount', 25]).survival?.ratio).toBe(0.5);
});

it('has no survival after a first count of 0', () => {
  expect(buildTimeline(['eggs', 0], ['hatch', 5]).survival).toBeUndefined();
});

it('dates the birth of livebearers from their first entry', () => {
  const { steps, bornAt, laidAt } = buildTimeline(['freeSwimming', 30], ['fryCount', 27]);

  expect({ bornAt, laidAt }).toEqual({ bornAt: steps[0]?.entry.date, laidAt: undefined });
});

it('orders the entries of one day by stage', () => {
  const { steps } = buildTimeline(['eggs', 60], ['spawn', null, 0]);

  expect(steps.map((step) => step.entry.breedingEvent)).toEqual(['spawn', 'eggs']);
});
