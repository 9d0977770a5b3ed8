import { Component } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen isCentered>
        <EmptyState
          icon="alert-circle-outline"
          tone="low"
          title="Something went wrong"
          text="Dipwell could not show that screen. Everything you saved is still on your phone."
        >
          <Button title="Back to start" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
