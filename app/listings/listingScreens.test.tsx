import { screen } from '@testing-library/react-native';

import { MemoryServer, SIGN_IN_CODE } from '@/dev/testing/MemoryServer';
import { renderApp } from '@/dev/testing/renderApp';
import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { createTestServices } from '@/dev/testing/testServices';
import { fillField, pressControl } from '@/dev/testing/userActions';
import { ApiError } from '@/lib/api/apiError';

const EMAIL = 'breeder@example.com';

async function openSignIn(server = new MemoryServer()) {
  const fixture = new StockFixture(createCounts(10, 0, 0), { listForSale: true, askingPrice: 5 });
  const services = createTestServices(server.createClient());
  const app = await renderApp(fixture.records, services);
  await app.openScreen('OnlineListings');
  await pressControl('Connect an account');
  return { server, services, listings: server.getAccount(EMAIL).listings };
}

async function submitEmail(email = EMAIL) {
  await fillField('Email', email);
  await pressControl('Send code');
}

async function submitCode(code = SIGN_IN_CODE) {
  await screen.findByLabelText('Code');
  await fillField('Code', code);
  await pressControl('Sign in');
}

async function connectAccount(server?: MemoryServer) {
  const setup = await openSignIn(server);
  await submitEmail();
  await submitCode();
  await pressControl('Publish 1 group');
  await screen.findByRole('button', { name: /^Guppy, .*, (Synced|Error)$/ });
  return setup;
}

test('an invalid email shows an error at the field and sends nothing', async () => {
  const { server } = await openSignIn();
  await submitEmail('breeder@example');
  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('an unreachable server keeps the typed email', async () => {
  const { server } = await openSignIn();
  server.isReachable = false;
  await submitEmail();
  expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('a wrong code shows an error at the field', async () => {
  await openSignIn();
  await submitEmail();
  await submitCode('000000');
  expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
});

test('a code pasted with spaces signs in, and the review precedes any listing', async () => {
  const { listings } = await openSignIn();
  await submitEmail(` ${EMAIL} `);
  await submitCode(' 123 456 ');
  expect(await screen.findByText('10 fish · $5 each · Tank A')).toBeOnTheScreen();
  expect(listings.size).toBe(0);
});

test('a rejected listing shows its cause in the keeper’s words', async () => {
  const server = new MemoryServer();
  server.errors.putListing = new ApiError(422, 'validation_failed', 'too large', ['askingPrice']);
  await connectAccount(server);
  expect(screen.getByText('The price is too high to list.')).toBeOnTheScreen();
});

test('a failed Sync now says when the next attempt is', async () => {
  const { server } = await connectAccount();
  server.isReachable = false;
  await pressControl('Sync now');
  expect(await screen.findByText('Trying again in 1 minute. Nothing is lost.')).toBeOnTheScreen();
});

test('a 401 shows Reconnect', async () => {
  const { server } = await connectAccount();
  server.errors.getListings = new ApiError(401, 'invalid_token', 'token is revoked');
  await pressControl('Sync now');
  expect(await screen.findByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});

test('the public page needs a name, and can then be shared', async () => {
  const { services } = await connectAccount();
  await pressControl(/^Public page/);
  await pressControl('Show my page', 'switch');
  await pressControl('Save page');
  expect(await screen.findByText('Give your page a name.')).toBeOnTheScreen();

  await fillField('Page name', 'Garage Guppies');
  await pressControl('Save page');
  await pressControl('Share your page');
  expect(services.sharing.shareLink).toHaveBeenCalledWith('https://example.com/shop/garage');
});

test('disconnecting offers to unlist', async () => {
  const { listings } = await connectAccount();
  await pressControl('Disconnect');
  await pressControl('Unlist all and disconnect');
  expect(await screen.findByText('Unlisted and disconnected')).toBeOnTheScreen();
  expect(listings.size).toBe(0);
});

test('deleting the account asks first', async () => {
  const { server } = await connectAccount();
  await pressControl('Account');
  await pressControl('Delete my account');
  expect(server.listRequestTimes('deleteAccount')).toEqual([]);

  await pressControl('Delete account');
  expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
});
