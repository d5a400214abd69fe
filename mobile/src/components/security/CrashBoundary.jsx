import { Component } from 'react';
import { PlatformContext } from '../../hooks/usePlatform';
import CrashRecoveryPage from './CrashRecoveryPage';

/** Reports a render error and offers recovery. React has no hook for error boundaries. */
export default class CrashBoundary extends Component {
  static contextType = PlatformContext;

  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.context.crashReporter.captureError(error);
  }

  render() {
    if (this.state.hasCrashed) {
      return <CrashRecoveryPage onRestart={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}
