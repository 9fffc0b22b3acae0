import { authApi } from '@aiteam/contract/auth';
import { Provider } from '@aiteam/contract/users';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { request, useApi } from '@/api';
import { Button } from '@/components/Button';
import { openSheet } from '@/components/layers';
import { Notice } from '@/components/Notice';
import { errorText } from '@/i18n/errorText';
import { useTranslation } from '@/i18n/translation';
import { space } from '@/theme';
import { ProviderFailure } from './ProviderFailure';
import { clearProviderFlow, continueWith, usableProviders, useProviderFlow } from './providerFlow';
import { providerNames } from './providerNames';

/** Takes whichever way in the server offers now. Resolves to an explanation when it offers none. */
async function findWayIn(provider: Provider, invite: string | undefined) {
  const options = await request(authApi.options);
  const { local, trial } = options;
  if (usableProviders(options).includes(provider)) {
    void continueWith(provider);
  } else if (local) {
    const { LocalAccountSheet } = await import('./LocalAccountSheet');
    openSheet((close) => (
      <LocalAccountSheet provider={providerNames[provider]} accounts={local.accounts} onClose={close} />
    ));
  } else if (trial && invite) {
    const { InvitedAccountSheet } = await import('./InvitedAccountSheet');
    openSheet((close) => <InvitedAccountSheet invite={invite} onClose={close} />);
  } else {
    return trial ? 'auth.trialElsewhere' : 'auth.notSetUpElsewhere';
  }
  return null;
}

/** `invite` is the token of the invite that brought someone here. */
export function SignInButtons({ invite }: { invite?: string }): ReactElement {
  const { t } = useTranslation();
  const usable = useApi(authApi.options, { persist: false, select: usableProviders }).data;
  const asking = useMutation({ mutationFn: (provider: Provider) => findWayIn(provider, invite) });
  const busy = useProviderFlow((flow) => flow.busy) ?? (asking.isPending ? asking.variables : undefined);

  function choose(provider: Provider): void {
    asking.reset();
    clearProviderFlow();
    // A browser may block a window that opens only after the server has answered.
    if (usable?.includes(provider)) void continueWith(provider);
    else asking.mutate(provider);
  }

  return (
    <View style={styles.buttons}>
      {Provider.options.map((provider) => (
        <Button
          key={provider}
          variant="secondary"
          icon={`logo-${provider}`}
          label={t('auth.continueWith', { provider: providerNames[provider] })}
          busy={busy === provider}
          disabled={busy !== undefined && busy !== provider}
          onPress={() => choose(provider)}
          style={styles.button}
        />
      ))}
      <ProviderFailure />
      {asking.isError && (
        <Notice
          tone="error"
          text={errorText(asking.error)}
          action={{ label: t('common.retry'), onPress: () => choose(asking.variables) }}
        />
      )}
      {asking.isSuccess && asking.data && (
        <Notice tone="warning" text={t(asking.data, { provider: providerNames[asking.variables] })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.md }, button: { minHeight: space.xxxl } });
