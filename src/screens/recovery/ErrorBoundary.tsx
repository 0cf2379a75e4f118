import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RecoveryLayout } from './RecoveryLayout';

function RenderErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <RecoveryLayout
      icon="alert-circle-outline"
      title={t('recovery.renderError.title')}
      message={t('recovery.renderError.message')}
    >
      <Button label={t('recovery.renderError.action')} onPress={onRetry} />
    </RecoveryLayout>
  );
}

/** Replaces a tree that failed to render with a screen that mounts it again. Stored data is not touched. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
