import { Component } from "react";
import { ErrorState, Screen } from "../components";

// The app reopens on its last screen, so a screen that throws must still offer a way out.
class ScreenErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) return this.props.children;
    return (
      <Screen title="Stepwell">
        <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Screen>
    );
  }
}

/** A navigator's `screenLayout`. */
export function wrapInErrorBoundary({ children }) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
