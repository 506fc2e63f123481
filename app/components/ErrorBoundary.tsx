import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: Error) => void }>;

/** Reports a render error and offers to mount its children again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-background p-4">
        <EmptyState
          icon="alert-circle-outline"
          tone="red"
          title="Something went wrong"
          message="Your clock records and your route are safe."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
