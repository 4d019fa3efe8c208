import type { Reporter } from '@debris/client/ports/reporter';
import { Component, type ReactNode } from 'react';
import { Screen } from '../kit/screen';
import { Failed } from '../kit/states';

export class ErrorBoundary extends Component<{ reporter: Reporter; children: ReactNode }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.reporter.crash(error);
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen>
        <Failed
          title="This screen could not be shown"
          message="Everything that you saved is safe. If it happens again, tell your project admin."
          onRetry={() => this.setState({ failed: false })}
        />
      </Screen>
    );
  }
}
