import { Component, type ReactNode } from 'react';

import { useTranslation } from '../../i18n';
import type { CrashReporter } from '../../services/types';
import { ErrorState, Screen } from '../ui';

function CrashScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen header={null}>
      <ErrorState title={t('common.crash.title')} message={t('common.crash.message')} onRetry={onRetry} />
    </Screen>
  );
}

type Props = { crashReporter: CrashReporter; children: ReactNode };

/** Reports a render error, and offers to mount the screens again. The store is above it, so the cart stays. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.crashReporter.record(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
