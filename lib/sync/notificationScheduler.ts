import { createStore } from 'zustand/vanilla';

import type { CommitResult } from '@/lib/domain/undo';
import type { NotificationPermission } from '@/lib/services/notifications';
import { createDeviceStore } from '@/lib/store/deviceStore';
import type { Runtime } from '@/lib/store/runtime';
import { createTaskQueue } from '@/lib/utils/scheduling';

import { isNotificationStale, planNotifications } from './notificationPlan';

/** A new record older than this was not made on this device: it came from a sync or a restore. */
const LOCAL_CREATION_WINDOW_MS = 5000;

export interface NotificationState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** The OS rejected a call during the latest refresh. */
  hasFailed: boolean;
}

function hasLocallyCreatedReminder({ changes, previousRecords }: CommitResult): boolean {
  return (changes.reminder ?? []).some(
    ({ id, createdAt }) =>
      !previousRecords.reminder.get(id) &&
      Math.abs(Date.now() - Date.parse(createdAt)) < LOCAL_CREATION_WINDOW_MS
  );
}

/** Lets the screen draw the result of a save before the schedule is planned. */
const REFRESH_DELAY_MS = 100;

/** Keeps the OS's pending notifications equal to `planNotifications`, and dismisses stale ones. */
export function createNotificationScheduler({ services, recordStore, settingsStore }: Runtime) {
  const { notifications } = services;
  const state = createStore<NotificationState>(() => ({ permission: null, hasFailed: false }));
  const promptStore = createDeviceStore(services.storage, 'notifications', { hasPrompted: false });
  const enqueue = createTaskQueue();
  let refreshTimeout: ReturnType<typeof setTimeout> | undefined;

  const isEnabled = () => settingsStore.state.getState().areNotificationsEnabled;

  /** Never rejects: a failure sets `hasFailed`, and the next refresh retries. */
  function runTask(task: () => Promise<void>): Promise<void> {
    return enqueue(task).then(
      () => state.setState({ hasFailed: false }),
      () => state.setState({ hasFailed: true })
    );
  }

  async function applyPlan(): Promise<void> {
    const permission = await notifications.getPermission();
    state.setState({ permission });
    const scheduledIds = new Set(await notifications.listScheduledIds());
    const { records } = recordStore.state.getState();
    const plan =
      isEnabled() && permission === 'granted' ? planNotifications(records, new Date()) : [];

    const plannedIds = new Set(plan.map(({ id }) => id));
    for (const id of scheduledIds) {
      if (!plannedIds.has(id)) await notifications.cancelNotification(id);
    }
    for (const notification of plan) {
      // iOS rejects a date that has passed since the plan was made.
      if (scheduledIds.has(notification.id) || notification.date <= new Date()) continue;
      await notifications.scheduleNotification(notification);
    }
    for (const notification of await notifications.listDelivered()) {
      if (isNotificationStale(records, notification)) {
        await notifications.dismissNotification(notification.id);
      }
    }
  }

  const refreshSchedule = () => runTask(applyPlan);

  /** Calls that arrive during the delay share one refresh. */
  function requestRefresh(): void {
    refreshTimeout ??= setTimeout(() => {
      refreshTimeout = undefined;
      void refreshSchedule();
    }, REFRESH_DELAY_MS);
  }

  /** Android would display the prompt a second time, so the first one is recorded. */
  function promptOnce(): Promise<void> {
    return runTask(async () => {
      await promptStore.load();
      if (!promptStore.state.getState().hasPrompted) {
        await notifications.requestPermission();
        await promptStore.update({ hasPrompted: true });
      }
      await applyPlan();
    });
  }

  /** Displays the OS's prompt, or opens the system settings when it no longer appears. */
  function requestPermission(): Promise<void> {
    return runTask(async () => {
      if ((await notifications.getPermission()) === 'denied') await services.openSystemSettings();
      else await notifications.requestPermission();
      await applyPlan();
    });
  }

  /** Refreshes now and after each relevant change. Returns a function that stops it. */
  function startScheduling(): () => void {
    const unsubscribeFromCommits = recordStore.subscribeToCommits((result) => {
      const { reminder, tank, room } = result.changes;
      if (isEnabled() && hasLocallyCreatedReminder(result)) void promptOnce();
      else if (reminder?.length || tank?.length || room?.length) requestRefresh();
    });
    const unsubscribeFromSettings = settingsStore.state.subscribe((settings, previous) => {
      if (settings.areNotificationsEnabled !== previous.areNotificationsEnabled) {
        requestRefresh();
      }
    });
    requestRefresh();
    return () => {
      unsubscribeFromCommits();
      unsubscribeFromSettings();
      clearTimeout(refreshTimeout);
      refreshTimeout = undefined;
    };
  }

  return { state, startScheduling, refreshSchedule, requestPermission };
}
