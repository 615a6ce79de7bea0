import { Component, type ReactNode } from 'react';

interface CrashGuardProps {
  children: ReactNode;
  /** Stands in for children that failed to draw. */
  fallback?: (retry: () => void) => ReactNode;
  onCrash?: () => void;
}

export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(): void {
    this.props.onCrash?.();
  }

  override render(): ReactNode {
    const { children, fallback } = this.props;
    return this.state.crashed ? fallback?.(() => this.setState({ crashed: false })) : children;
  }
}
