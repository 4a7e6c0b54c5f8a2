import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { createFakeSecureStorage } from '@/dev/fakes/secureStorage';

import { createBackendClient } from './backendClient';

let server;
let handleRequest;
let authorizationHeaders;

function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Rejects every token, and answers requests that have none. */
function rejectTokens(request, response) {
  if (request.headers.authorization) sendJson(response, 401, { code: 'invalid_token' });
  else sendJson(response, 200, []);
}

async function createClient(token?: string) {
  const secureStorage = createFakeSecureStorage(createMemoryStorage());
  if (token) await secureStorage.setItem('accountToken', token);
  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  const client = createBackendClient({ apiUrl, secureStorage, createFilePart: jest.fn() });
  return { client, readToken: () => secureStorage.getItem('accountToken') };
}

beforeEach(async () => {
  authorizationHeaders = [];
  server = createServer((request, response) => {
    authorizationHeaders.push(request.headers.authorization);
    handleRequest(request, response);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
});

afterEach(async () => {
  server.closeAllConnections();
  await new Promise((resolve) => server.close(resolve));
});

test('the token from a sign-in is stored and sent on later calls', async () => {
  handleRequest = (_request, response) => sendJson(response, 200, { token: 'new', account: {} });
  const { client, readToken } = await createClient();
  await client.verifyCode('breeder@example.com', '123456');
  await client.searchSpecies('neon');

  expect(await readToken()).toBe('new');
  expect(authorizationHeaders).toEqual([undefined, 'Bearer new']);
});

test('a 401 clears the token and notifies', async () => {
  handleRequest = rejectTokens;
  const { client, readToken } = await createClient('stale');
  const listener = jest.fn();
  client.subscribeToTokenExpiry(listener);

  await expect(client.getListings()).rejects.toMatchObject({ status: 401 });
  expect(await readToken()).toBeNull();
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each(['searchSpecies', 'proposeOperations'])('%s works with a stale token', async (method) => {
  handleRequest = rejectTokens;
  const { client } = await createClient('stale');
  await expect(client[method]('neon')).resolves.toEqual([]);
});

test.each(['updateAccount', 'proposeOperations'])('%s replaces half an emoji', async (method) => {
  handleRequest = async (request, response) => sendJson(response, 200, await readJson(request));
  const { client } = await createClient('valid');
  const echo = await client[method]({ tanks: [{ name: '🐟\ud83d' }] });
  expect(echo).toEqual({ tanks: [{ name: '🐟\ufffd' }] });
});

test('a late 401 does not clear the token of a newer sign-in', async () => {
  const { client, readToken } = await createClient('stale');
  const heldResponse = new Promise(
    (resolve) => (handleRequest = (_, response) => resolve(response))
  );
  const request = client.getListings().catch((error) => error);
  const response = await heldResponse;
  handleRequest = (_, verifyResponse) => sendJson(verifyResponse, 200, { token: 'new' });
  await client.verifyCode('breeder@example.com', '123456');
  sendJson(response, 401, {});
  await request;

  expect(await readToken()).toBe('new');
});

test('an error response keeps its code, message and fields', async () => {
  const body = { code: 'validation_failed', message: 'too large', fields: { askingPrice: [] } };
  handleRequest = (_request, response) => sendJson(response, 422, body);
  const { client } = await createClient('valid');
  await expect(client.getListings()).rejects.toMatchObject({
    code: 'validation_failed',
    message: 'too large',
    invalidFields: ['askingPrice'],
  });
});

test('a proxy’s HTML error page keeps its status', async () => {
  handleRequest = (_request, response) => response.writeHead(502).end('<h1>Bad gateway</h1>');
  const { client } = await createClient('valid');
  await expect(client.getListings()).rejects.toMatchObject({ status: 502, code: 'unknown' });
});

test('a dropped connection has no status and keeps the token', async () => {
  handleRequest = (request) => request.socket.destroy();
  const { client, readToken } = await createClient('valid');
  await expect(client.getListings()).rejects.toMatchObject({ status: null, code: 'unreachable' });
  expect(await readToken()).toBe('valid');
});

test('signing out clears the token without waiting for its revocation', async () => {
  const revocation = new Promise((resolve) => (handleRequest = resolve));
  const { client, readToken } = await createClient('valid');
  await client.signOut();

  expect(await readToken()).toBeNull();
  expect(await revocation).toMatchObject({ method: 'DELETE', url: '/auth/session' });
});
