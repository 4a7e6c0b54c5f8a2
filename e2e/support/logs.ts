import { subDays } from 'date-fns/subDays';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import type { AppDriver } from './app';

export async function openLogTab(app: AppDriver, tankName: string, roomName?: string) {
  await app.openTank(tankName, roomName);
  await app.openTab('Log');
}

/** One tank, "Display", with a test on every day of five years and a weekly water change. */
export function buildFiveYearLog() {
  const builder = new FishRoomBuilder();
  const tankId = builder.addTank('Display', { targetRanges: { ph: { min: 6.6, max: 7.4 } } });
  for (let daysAgo = 1; daysAgo <= 5 * 365; daysAgo++) {
    builder.addLogEntry(tankId, {
      date: subDays(builder.now, daysAgo).toISOString(),
      ph:
        daysAgo === 900
          ? 8.2
          : Math.round(70 + 3 * Math.sin(daysAgo / 60) + Math.sin(daysAgo)) / 10,
      waterChangePct: daysAgo % 7 === 1 ? 30 : null,
    });
  }
  return builder.records;
}
