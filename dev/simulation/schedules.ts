import { listViolations } from './invariants';
import { Simulation } from './Simulation';

export const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 60);

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);

/** Runs `SCHEDULE_COUNT` schedules with consecutive seeds. Null when none breaks an invariant. */
export async function findFailingSchedule() {
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SCHEDULE_COUNT; seed++) {
    const simulation = new Simulation(seed);
    const violations = await simulation.run().then(
      () => listViolations(simulation),
      (error: Error) => [error.stack]
    );
    if (violations.length > 0) return { seed, violations };
  }
  return null;
}
