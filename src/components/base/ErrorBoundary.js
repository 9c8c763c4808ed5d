import { Component } from 'react';

/** Keeps a render error from ending the process, which also hosts the accessibility service. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? <Fallback onRetry={() => this.setState({ hasError: false })} /> : children;
  }
}
