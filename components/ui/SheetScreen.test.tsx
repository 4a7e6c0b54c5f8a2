import BottomSheet from '@gorhom/bottom-sheet';
import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { mockHardwareBack } from '@/dev/testing/hardwareBack';
import { renderComponent } from '@/dev/testing/renderComponent';

import { SheetScreen } from './SheetScreen';
import { TextField } from './TextField';

function renderSheet(props = {}) {
  return renderComponent(
    () => (
      <SheetScreen title="Mark sold" {...props}>
        <TextField label="Buyer note" />
      </SheetScreen>
    ),
    { SheetTextInput: (inputProps) => <TextInput testID="sheet-input" {...inputProps} /> }
  );
}

const getSheetProps = () => screen.UNSAFE_getByType(BottomSheet).props;
const pressClose = () => fireEvent.press(screen.getByRole('button', { name: 'Close' }));
const finishAnimation = () => act(() => jest.advanceTimersByTimeAsync(500));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('moves above the keyboard without relying on a window resize', () => {
  renderSheet();
  expect(getSheetProps()).toMatchObject({
    keyboardBehavior: 'interactive',
    keyboardBlurBehavior: 'restore',
    android_keyboardInputMode: 'adjustPan',
  });
});

test('a field uses the input that the sheet can track', () => {
  renderSheet();
  expect(screen.getByLabelText('Buyer note')).toHaveProp('testID', 'sheet-input');
});

test('repeated close events remove one route', async () => {
  const { navigationRef, getRouteNames } = renderSheet();
  act(() => navigationRef.dispatch(StackActions.push('Subject')));
  const { onClose } = screen.UNSAFE_getAllByType(BottomSheet)[1].props;
  pressClose();
  pressClose();
  act(onClose);
  await finishAnimation();
  expect(getRouteNames()).toEqual(['Home', 'Subject']);
});

test('a route pushed while the sheet closes is kept', async () => {
  const { navigationRef, getRouteNames } = renderSheet();
  pressClose();
  act(() => navigationRef.dispatch(StackActions.push('Home')));
  await finishAnimation();
  expect(getRouteNames()).toEqual(['Home', 'Home']);
});

test('a dirty sheet cannot be closed by dragging', () => {
  renderSheet({ isDirty: true });
  expect(getSheetProps().enablePanDownToClose).toBe(false);
});

test('the Android back button requires confirmation in a dirty sheet', async () => {
  const pressBack = mockHardwareBack();
  const { getRouteNames } = renderSheet({ isDirty: true });
  await pressBack();
  await finishAnimation();
  expect(screen.getByText('Discard changes?')).toBeVisible();
  expect(getRouteNames()).toEqual(['Home', 'Subject']);
});
