import { authApi } from '@aiteam/contract/auth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/api';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/toast';
import { errorText } from '@/i18n/errorText';
import { useTranslation } from '@/i18n/translation';
import { switchTo } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { useSession } from '@/state/session';
import { space } from '@/theme';
import { Doorway } from './Doorway';
import { SignInButtons } from './SignInButtons';

const leave = () => switchTo('Workspaces', {});

export default function SetupScreen({ code }: RouteParams['Setup']): ReactElement {
  const { t } = useTranslation();
  const name = useSession(({ session }) => session?.user.displayName);
  const claim = useAction(authApi.becomeOwner, {
    onError: undefined,
    onSuccess() {
      toast.success(t('auth.setupDone'));
      leave();
    },
  });

  return (
    <Doorway
      emblem={<Icon name="key-outline" size={64} />}
      title={t('auth.setupTitle')}
      message={t('auth.setupMessage')}
    >
      {name ? (
        <View style={styles.choices}>
          {claim.error && <Notice tone="error" text={errorText(claim.error)} />}
          <Button
            label={t('auth.setupAs', { name })}
            busy={claim.isPending}
            onPress={() => claim.mutate({ body: { code } })}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={leave} />
        </View>
      ) : (
        <SignInButtons />
      )}
    </Doorway>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.md } });
