import { Component, createElement, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useTranslation } from '@/i18n/translation';
import { useScreenCode } from './screenCode';
import type { Route } from './types';

interface Props {
  definition: Route<object>;
  params: object;
}

function Content({ definition, params }: Props): ReactElement {
  const component = useScreenCode(definition);
  if (component) return createElement(component, params);
  return (
    <Screen title="" titleContent={<></>}>
      <Skeleton />
    </Screen>
  );
}

function Failure({ onRetry }: { onRetry: () => void }): ReactElement {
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

/** Loads a screen's code and shows it. If that fails or the screen throws, the rest of the app lives on. */
export class LazyScreen extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (this.state.failed) return <Failure onRetry={() => this.setState({ failed: false })} />;
    return <Content {...this.props} />;
  }
}
