import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import type { CrashReporter } from '@/services/crash-reporter';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Reports an error in rendering, and shows the recovery screen. The session and drafts live above it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error) {
    this.props.crashReporter.reportError(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasFailed: false })} />;
  }
}

function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="lifebuoy"
        title={t('settings.recovery.title')}
        message={t('settings.recovery.message')}
        action={{ label: t('settings.recovery.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}
