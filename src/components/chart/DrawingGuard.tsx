import { Component, type ReactNode } from 'react';

/** Shows `fallback` where the drawing cannot load or start, as in a browser without WebGL. */
export class DrawingGuard extends Component<{ fallback: ReactNode; children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? this.props.fallback : this.props.children;
  }
}
