import { sendPrompt } from '@/e2e/support/assistant';
import type { Scene } from '@/e2e/support/scenes';

export const scenes: Record<string, Scene> = {
  async conversation(app, capture) {
    await app.launch('sample');
    await app.tap('Assistant');
    await capture('assistant-intro');
    await sendPrompt(app, 'sold 2 guppies');
    await app.getText(/^Nothing has changed/).waitFor();
    await capture('assistant-question');
    await sendPrompt(app, 'Sold a trio of guppies from A1 for 18, then 30% wc on A1 and A3');
    await app.getText('3 proposed changes').waitFor();
    await capture('assistant-proposal');
    await app.tap('Confirm 3 changes');
    await sendPrompt(app, '4 of the panda corys are female, then sold 2 female pandas for 20');
    await app.tap(app.getByRole('checkbox', /^Change gender/));
    await capture('assistant-dropped');
    await app.tap('Reject');
    await app.page.route('**/assistant', (route) => route.abort());
    await app.tap('Send');
    await app.getText('Assistant needs a connection').waitFor();
    await capture('assistant-offline');
    await app.tap('History');
    await capture('assistant-history');
  },
};
