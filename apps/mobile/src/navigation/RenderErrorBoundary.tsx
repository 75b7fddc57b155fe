import { Component, type ReactNode } from 'react';
import { AppErrorScreen } from '../components/screens/AppErrorScreen';
import { Stack } from './stack';
import { StackNavigator } from './StackNavigator';

interface BoundaryState {
  hasError: boolean;
}

/** Without a boundary, an error during rendering terminates the app. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <StackNavigator>
        <Stack.Screen name="AppError" options={{ title: 'HOA Board' }}>
          {() => <AppErrorScreen onRetry={() => this.setState({ hasError: false })} />}
        </Stack.Screen>
      </StackNavigator>
    );
  }
}
