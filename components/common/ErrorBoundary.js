import { Component } from 'react';

/** Shows `renderFallback(reset)` in place of children that throw. React offers this only to classes. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { children, renderFallback } = this.props;
    return this.state.hasError
      ? renderFallback(() => this.setState({ hasError: false }))
      : children;
  }
}

export default ErrorBoundary;
