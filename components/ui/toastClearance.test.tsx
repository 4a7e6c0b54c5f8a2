import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '@/dev/testing/renderComponent';

import { useMaxToastClearance, useToastClearance } from './toastClearance';

function ScreenWithFooter() {
  useToastClearance(80);
  return <Text testID="clearance">{useMaxToastClearance()}</Text>;
}

function renderCoveredScreen() {
  const { navigationRef } = renderComponent(ScreenWithFooter);
  act(() => navigationRef.dispatch(StackActions.push('Home')));
  return navigationRef;
}

const getClearance = () =>
  screen.getByTestId('clearance', { includeHiddenElements: true }).props.children;

test('a covered screen requests no clearance', () => {
  renderCoveredScreen();
  expect(getClearance()).toBe(0);
});

test('a screen requests its clearance again when it regains focus', () => {
  const navigationRef = renderCoveredScreen();
  act(() => navigationRef.goBack());
  expect(getClearance()).toBe(80);
});
