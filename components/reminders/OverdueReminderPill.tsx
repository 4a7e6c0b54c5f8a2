// PLACEHOLDER: its owner replaces this file.
export function OverdueReminderPill(_props: { tankId: string }) {
  return null;
}
