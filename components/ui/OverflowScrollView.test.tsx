import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/dev/testing/renderComponent';

import { OverflowScrollView } from './OverflowScrollView';

const VIEWPORT_HEIGHT = 300;

function renderContent(contentHeight: number) {
  renderComponent(() => <OverflowScrollView>{null}</OverflowScrollView>);
  const scrollView = screen.getByTestId('overflow-scroll-view');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(scrollView, 'contentSizeChange', 320, contentHeight);
  return scrollView;
}

const queryIndicator = () =>
  screen.queryByTestId('overflow-indicator', { includeHiddenElements: true });

test('content that fits has no indicator', () => {
  renderContent(VIEWPORT_HEIGHT);
  expect(queryIndicator()).toBeNull();
});

test('content that overflows has an indicator', () => {
  renderContent(VIEWPORT_HEIGHT + 200);
  expect(queryIndicator()).not.toBeNull();
});

test('scrolling to the end removes the indicator', () => {
  const scrollView = renderContent(VIEWPORT_HEIGHT + 200);
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 200 } } });
  expect(queryIndicator()).toBeNull();
});
