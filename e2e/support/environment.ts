import which from 'which';

/** The tests use four ports from `E2E_PORT`: the app, the API, and the mail sink's two. */
export const APP_PORT = Number(process.env.E2E_PORT ?? 8090);
export const API_PORT = APP_PORT + 1;

export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;
export const MAIL_SINK_URL = `http://127.0.0.1:${API_PORT + 2}`;

export const BROWSER_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
};
