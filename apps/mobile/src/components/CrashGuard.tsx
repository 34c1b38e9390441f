import { Component, type ReactNode } from 'react';
import { PageFrame } from './PageFrame';
import { LoadFailure } from './States';

/** A fault in one screen leaves the tabs and the back button working. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    return this.state.crashed ? (
      <PageFrame title="">
        <LoadFailure error={null} onRetry={() => this.setState({ crashed: false })} />
      </PageFrame>
    ) : (
      this.props.children
    );
  }
}
