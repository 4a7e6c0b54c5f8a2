import { act, renderHook } from '@testing-library/react-native';

import { mockHardwareBack } from '@/dev/testing/hardwareBack';

import { useSelection } from './useSelection';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const IDS = ['a', 'b', 'c'];

function renderSelection(visibleIds) {
  return renderHook((ids) => useSelection(ids, visibleIds), { initialProps: IDS });
}

afterEach(() => jest.restoreAllMocks());

test('toggling an id enters selection mode', () => {
  const { result } = renderSelection();
  act(() => result.current.toggleId('b'));
  expect(result.current).toMatchObject({ isActive: true, selectedIds: ['b'] });
});

test('Select all adds only the visible ids', () => {
  const { result } = renderSelection(['c']);
  act(() => result.current.toggleId('a'));
  act(() => result.current.toggleAll());
  expect(result.current.selectedIds).toEqual(['a', 'c']);
});

test('a removed id is no longer selected', () => {
  const { result, rerender } = renderSelection();
  act(() => result.current.toggleAll());
  rerender(['a', 'c']);
  expect(result.current.selectedIds).toEqual(['a', 'c']);
});

test('the Android back button exits selection mode', async () => {
  const pressBack = mockHardwareBack();
  const { result } = renderSelection();
  act(() => result.current.toggleId('a'));
  await pressBack();
  expect(result.current.isActive).toBe(false);
});
