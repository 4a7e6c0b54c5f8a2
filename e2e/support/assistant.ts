import type { AppDriver } from './app';

export async function sendPrompt(app: AppDriver, prompt: string): Promise<void> {
  await app.getField('What happened in the fish room?').fill(prompt);
  await app.tap('Send');
}
