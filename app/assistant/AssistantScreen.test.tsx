import { act, screen, userEvent } from '@testing-library/react-native';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const createRoomOperation = (name) => ({ op: 'createRoom', name });

async function sendPrompt(prompt, response) {
  const builder = new FishRoomBuilder();
  builder.addTank('A1');
  const proposeOperations = jest.fn(async () => ({
    proposedOps: [],
    question: null,
    ...(await response),
  }));
  const app = await renderApp(builder.records, createTestServices({ proposeOperations }));
  await app.openScreen('Assistant');
  await userEvent.paste(screen.getByLabelText('What happened in the fish room?'), prompt);
  await pressButton('Send');
  const listRoomNames = () =>
    app
      .getRecords()
      .room.listUndeleted()
      .map(({ name }) => name);
  return { proposeOperations, listRoomNames };
}

test('only the checked operations are applied', async () => {
  const proposedOps = ['Garage', 'Attic'].map(createRoomOperation);
  const { listRoomNames } = await sendPrompt('add two rooms', { proposedOps });

  await userEvent.press(await screen.findByRole('checkbox', { name: /Garage/ }));
  await pressButton('Confirm 1 change');

  expect(listRoomNames()).toEqual(['Attic']);
});

test('one Undo reverts every confirmed operation', async () => {
  const proposedOps = ['Garage', 'Attic'].map(createRoomOperation);
  const { listRoomNames } = await sendPrompt('add two rooms', { proposedOps });
  await pressButton('Confirm 2 changes');

  await pressButton('Undo');

  expect(listRoomNames()).toEqual([]);
});

test('Reject changes nothing and shows in the history', async () => {
  const proposedOps = [createRoomOperation('Garage')];
  const { listRoomNames } = await sendPrompt('add a room', { proposedOps });

  await pressButton('Reject');
  await pressButton('History');

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(listRoomNames()).toEqual([]);
});

test('the screen says why an operation was dropped', async () => {
  await sendPrompt('delete it', { proposedOps: [{ op: 'deletePhoto', photoId: 'p404' }] });

  expect(await screen.findByText('Left out: Delete photo')).toBeOnTheScreen();
  expect(screen.getByText('That photo no longer exists.')).toBeOnTheScreen();
});

test('after a question the sentence stays editable', async () => {
  await sendPrompt('30% water change', { question: 'Which tank?' });

  expect(await screen.findByText('Which tank?')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('30% water change')).toBeOnTheScreen();
});

test('a sentence over the limit is not sent', async () => {
  const { proposeOperations } = await sendPrompt('a'.repeat(1001));

  expect(screen.getByText(/^Use at most 1,000 characters/)).toBeOnTheScreen();
  expect(proposeOperations).not.toHaveBeenCalled();
});

test('text typed while the server answers is kept', async () => {
  let resolveResponse;
  await sendPrompt('add a room', new Promise((resolve) => (resolveResponse = resolve)));
  await userEvent.paste(screen.getByLabelText('What happened in the fish room?'), 'sold a pair');

  await act(async () => resolveResponse({ proposedOps: [createRoomOperation('Garage')] }));

  await screen.findByText('1 proposed change');
  expect(screen.getByDisplayValue('sold a pair')).toBeOnTheScreen();
});
