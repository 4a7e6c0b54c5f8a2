import { addMinutes } from 'date-fns/addMinutes';

import type { AccountState } from './accountState';

const RETRY_DELAYS_IN_MINUTES = [1, 5, 15];

export type RetrySchedule = Pick<AccountState, 'attemptCount' | 'nextRetryAt'>;

export const NO_RETRY: RetrySchedule = { attemptCount: 0, nextRetryAt: null };

/**
 * The schedule after a failed attempt. An attempt before `nextRetryAt` leaves it unchanged, the
 * third retry ends it, and an attempt after its end starts it again.
 */
export function scheduleRetry(schedule: RetrySchedule, now: Date): RetrySchedule {
  const { attemptCount, nextRetryAt } = schedule;
  if (nextRetryAt !== null && new Date(nextRetryAt) > now) return { attemptCount, nextRetryAt };
  const delayIndex = nextRetryAt === null ? 0 : attemptCount;
  const delay = RETRY_DELAYS_IN_MINUTES[delayIndex];
  return {
    attemptCount: delayIndex + 1,
    nextRetryAt: delay === undefined ? null : addMinutes(now, delay).toISOString(),
  };
}
