import { authApi } from '@aiteam/contract/auth';
import { Provider } from '@aiteam/contract/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/api';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { errorText } from '@/i18n/errorText';
import { space } from '@/theme';
import { LocalAccountSheet } from './LocalAccountSheet';
import { providerNames } from './providerNames';

export function SignInButtons(): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Provider>();
  // Asked at each press, so that the list of local accounts is never out of date.
  const options = useAction(authApi.options, { onError: undefined });
  const local = options.data?.local;

  function choose(provider: Provider): void {
    setChosen(provider);
    options.mutate({});
  }

  return (
    <View style={styles.buttons}>
      {Provider.options.map((provider) => (
        <Button
          key={provider}
          variant="secondary"
          icon={`logo-${provider}`}
          label={t('auth.continueWith', { provider: providerNames[provider] })}
          busy={options.isPending && chosen === provider}
          onPress={() => choose(provider)}
          style={styles.button}
        />
      ))}
      {chosen && options.error && (
        <Notice
          tone="error"
          text={errorText(options.error)}
          action={{ label: t('common.retry'), onPress: () => choose(chosen) }}
        />
      )}
      {chosen && local === null && (
        <Notice tone="warning" text={t('auth.notSetUpElsewhere', { provider: providerNames[chosen] })} />
      )}
      {chosen && local && (
        <LocalAccountSheet
          provider={providerNames[chosen]}
          accounts={local.accounts}
          onClose={() => setChosen(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.md }, button: { minHeight: space.xxxl } });
