// Runs the convergence test's schedules outside Jest, whose sandbox makes them slower.
import { findFailingSchedule, SCHEDULE_COUNT } from './schedules';

void findFailingSchedule().then((failure) => {
  console.log(failure ?? `${SCHEDULE_COUNT} schedules passed`);
  process.exitCode = failure ? 1 : 0;
});
