import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { ListRow } from './ListRow';
import { SwipeRow } from './SwipeRow';

function renderRows() {
  const onDelete = jest.fn();
  render(
    <>
      {['A1', 'A2'].map((name) => (
        <SwipeRow
          key={name}
          actions={[{ label: 'Delete', icon: Trash, tone: 'red', onPress: () => onDelete(name) }]}
        >
          <ListRow title={name} onPress={jest.fn()} />
        </SwipeRow>
      ))}
    </>
  );
  return onDelete;
}

async function swipeRow(index) {
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector)[index].props;
  await act(async () => fireGestureHandler(gesture, [{ translationX: -80, velocityX: -900 }]));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

beforeEach(() => jest.useFakeTimers());

test('a closed row mounts no action buttons', () => {
  renderRows();
  expect(screen.queryByText('Delete', { includeHiddenElements: true })).toBeNull();
});

test('each action is an accessibility action of the row', () => {
  const onDelete = renderRows();
  const row = screen.getByRole('button', { name: 'A2' });
  expect(row).toHaveProp('accessibilityActions', [{ name: 'Delete', label: 'Delete' }]);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } });
  expect(onDelete).toHaveBeenCalledWith('A2');
});

test('swiping a row closes the open one', async () => {
  const onDelete = renderRows();
  await swipeRow(0);
  await swipeRow(1);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(onDelete.mock.calls).toEqual([['A2']]);
});
