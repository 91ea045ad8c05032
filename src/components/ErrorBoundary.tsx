import { Component, type ReactNode } from 'react';

import { i18n } from '../locales';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError?: (error: Error) => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that throw while rendering with an error page, whose Retry mounts them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError?.(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <ErrorState
          icon="alert-circle-outline"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
