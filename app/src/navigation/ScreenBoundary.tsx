import { Component, Suspense, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';

interface Props {
  onRetry: () => void;
  children: ReactNode;
}

function Failure({ onRetry }: Pick<Props, 'onRetry'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('nav.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Stands in while a screen's code loads, and when that fails or the screen throws. */
export class ScreenBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (this.state.failed) return <Failure onRetry={this.props.onRetry} />;
    return (
      <Suspense
        fallback={
          <Screen title="" titleContent={<></>}>
            <Skeleton />
          </Screen>
        }
      >
        {this.props.children}
      </Suspense>
    );
  }
}
