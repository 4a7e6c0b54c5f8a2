import { ACTIONS } from '@/dev/simulation/actions';
import { findFailingSchedule, SCHEDULE_COUNT } from '@/dev/simulation/schedules';
import { Simulation } from '@/dev/simulation/Simulation';

const COVERAGE_SCHEDULE_LIMIT = 200;

test(
  `three devices converge and lose nothing in ${SCHEDULE_COUNT} schedules`,
  async () => {
    expect(await findFailingSchedule()).toBeNull();
  },
  60_000 + SCHEDULE_COUNT * 1000
);

test('every action of the simulation succeeds in some schedule', async () => {
  const unusedNames = new Set(Object.keys(ACTIONS));
  for (let seed = 1; seed <= COVERAGE_SCHEDULE_LIMIT && unusedNames.size > 0; seed++) {
    const simulation = new Simulation(seed);
    await simulation.run();
    simulation.actionNames.forEach((name) => unusedNames.delete(name));
  }
  expect([...unusedNames]).toEqual([]);
});
