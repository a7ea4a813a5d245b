import { Component, type ReactNode } from "react";

import { Page } from "../ui/page";
import { FailedState } from "../ui/states";

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Page>
        <FailedState
          heading="This screen ran into a problem"
          reason="Your notebook is safe. Trying again takes you back to the Timeline."
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </Page>
    );
  }
}
