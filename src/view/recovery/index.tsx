import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './recoveryScreen';

interface RecoveryBoundaryState {
  hasError: boolean;
}

/** Replaces `children` with the recovery screen after a render error. The store is unaffected. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, RecoveryBoundaryState> {
  state: RecoveryBoundaryState = { hasError: false };

  static getDerivedStateFromError(): RecoveryBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
