import { randomUUID } from 'node:crypto';

import { expect, type AppDriver } from './app';
import { API_URL, MAIL_SINK_URL } from './environment';

export function createEmail(): string {
  return `breeder-${randomUUID().slice(0, 8)}@example.com`;
}

/** From the email step. Returns the code that the mail sink received. */
export async function requestCode(app: AppDriver, email: string): Promise<string> {
  await app.getField('Email').fill(email);
  await app.tap('Send code');
  await expect(app.getField('Code')).toBeVisible();
  const response = await fetch(`${MAIL_SINK_URL}/messages?to=${encodeURIComponent(email)}`);
  const [message] = (await response.json()) as { code: string }[];
  if (!message) throw new Error(`mail sink has no message to ${email}`);
  return message.code;
}

export async function enterCode(app: AppDriver, code: string): Promise<void> {
  await app.getField('Code').fill(code);
  await app.tap('Sign in');
}

/** From any tab. Ends on Online listings, with the first sync finished. */
export async function connectAccount(app: AppDriver, email = createEmail()): Promise<void> {
  await app.openFromMore('Online listings');
  await app.tap('Connect an account');
  await enterCode(app, await requestCode(app, email));
  await app.tap(/^(Publish \d+ groups?|Connect)$/);
  await expect(app.getButton('Sync now')).toBeEnabled();
}

/** From Online listings. Returns the page's URL. */
export async function enablePublicPage(app: AppDriver): Promise<string> {
  await app.tap(/^Public page/);
  await app.tap(app.getByRole('switch', 'Show my page'));
  await app.getField('Page name').fill('Garage Guppies');
  await app.tap('Save page');
  const popup = app.page.waitForEvent('popup');
  await app.tap('Share your page');
  const publicPage = await popup;
  await publicPage.waitForURL(/\/shop\//);
  const url = publicPage.url();
  await publicPage.close();
  return url;
}

export async function fetchPageHtml(url: string): Promise<string> {
  return (await fetch(url)).text();
}

/** Answers the API's `path` with an error, in place of the server. */
export async function stubApiError(app: AppDriver, path: string, status: number, body: object) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await app.page.route(`${API_URL}${path}`, (route) =>
    route.fulfill({ status, headers, json: { message: 'stubbed', fields: {}, ...body } })
  );
}

/** Revokes the app's token on the server, as its expiry would. */
export async function revokeToken(app: AppDriver): Promise<void> {
  const token = await app.page.evaluate(() => devServices.secureStorage.getItem('accountToken'));
  const headers = { Authorization: `Bearer ${token}` };
  await fetch(`${API_URL}/auth/session`, { method: 'DELETE', headers });
}

export function getListingRow(app: AppDriver, name: string, status: string) {
  return app.getButton(new RegExp(`^${name}, .*, ${status}$`));
}
