import { addDays } from 'date-fns/addDays';

import { BreedingFixture } from '@/dev/testing/BreedingFixture';

import { closeBrood } from './commands';
import { forecastHatch, listParentStatistics } from './statistics';

let fixture: BreedingFixture;
beforeEach(() => {
  fixture = new BreedingFixture();
});

function hatchEggs(incubationDays: number) {
  fixture.logEvent('eggs', 60);
  fixture.advanceDays(incubationDays);
  fixture.logEvent('hatch', 48);
  fixture.advanceDays(25);
}

function getForecast(broodId: string) {
  return forecastHatch(fixture.records, fixture.getBrood(broodId));
}

it('averages size, survival and interval, with a failed brood as no survival', () => {
  hatchEggs(5);
  fixture.runCommand(closeBrood, { broodId: fixture.logEvent('eggs', 100), failed: true });

  expect(listParentStatistics(fixture.records)[0]?.statistics).toEqual({
    broodCount: 2,
    averageSize: 80,
    averageSurvival: 0.4,
    averageIntervalDays: 30,
  });
});

describe('forecastHatch', () => {
  it('adds the median incubation of the species to the date of the eggs', () => {
    [4, 12, 5].forEach(hatchEggs);

    expect(getForecast(fixture.logEvent('eggs'))).toEqual({
      date: addDays(fixture.now, 5),
      incubationDays: 5,
      sampleCount: 3,
    });
  });

  it('ignores the hatches of another species', () => {
    hatchEggs(5);
    const breedingGroupId = fixture.addGroup(fixture.tankId, { female: 1 }, { commonName: 'Ram' });

    expect(getForecast(fixture.logEvent('eggs', 9, { breedingGroupId }))).toBeUndefined();
  });

  it('ends at the hatch', () => {
    hatchEggs(5);
    fixture.logEvent('eggs');

    expect(getForecast(fixture.logEvent('hatch'))).toBeUndefined();
  });
});
