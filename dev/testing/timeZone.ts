import { runInThisContext } from 'node:vm';

/** Runs the tests of the enclosing `describe` block in `timeZone`. */
export function setUpTimeZone(timeZone: string): void {
  // A test's `process.env` is a copy; only a write to the real one resets V8's time zone.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalTimeZone = environment.TZ;
  beforeAll(() => {
    environment.TZ = timeZone;
  });
  afterAll(() => {
    if (originalTimeZone === undefined) delete environment.TZ;
    else environment.TZ = originalTimeZone;
  });
}
