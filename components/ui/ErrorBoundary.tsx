import { Component, type ReactNode } from 'react';

import { MessageView } from './MessageView';
import { Screen, ScreenScrollView } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Replaces a subtree that threw during render. Mount it inside the theme and safe area providers. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScreenHeader title="Shoalbook" />
        <ScreenScrollView>
          <MessageView
            kind="error"
            title="Something went wrong"
            message="This screen couldn’t be shown. Everything you saved is still on this device."
            action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
}
