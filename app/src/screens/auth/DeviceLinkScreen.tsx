import { authApi } from '@aiteam/contract/auth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/api';
import { serverAddress } from '@/api/server';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { errorText } from '@/i18n/errorText';
import { useTranslation } from '@/i18n/translation';
import { switchTo } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { signIn } from '@/state/account';
import { useSession } from '@/state/session';
import { space } from '@/theme';
import { Doorway } from './Doorway';
import { serverName } from './serverLink';

const leave = () => switchTo('Workspaces', {});

/** It waits for a press, so that a link from someone else cannot slip a person into that someone's account. */
export default function DeviceLinkScreen({ code }: RouteParams['DeviceLink']): ReactElement {
  const { t } = useTranslation();
  const name = useSession(({ session }) => session?.user.displayName);
  const server = serverAddress();
  const follow = useAction(authApi.signInDevice, {
    onError: undefined,
    onSuccess(session) {
      signIn(session, server);
      leave();
    },
  });

  return (
    <Doorway
      emblem={<Icon name="phone-portrait-outline" size={64} />}
      title={t('auth.deviceTitle')}
      message={
        name ? t('auth.deviceSignedIn', { name }) : t('auth.deviceMessage', { server: serverName(server) })
      }
    >
      {name ? (
        <Button label={t('auth.continue')} onPress={leave} />
      ) : (
        <View style={styles.choices}>
          {follow.error && <Notice tone="error" text={errorText(follow.error)} />}
          <Button
            label={t('auth.signIn')}
            busy={follow.isPending}
            onPress={() => follow.mutate({ body: { code } })}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={leave} />
        </View>
      )}
    </Doorway>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.md } });
