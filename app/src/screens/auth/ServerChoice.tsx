import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChosenServer } from '@/api/server';
import { Button } from '@/components/Button';
import { useTranslation } from '@/i18n/translation';
import { defaultServer } from '@/platform/defaultServer';
import { space } from '@/theme';
import { serverName } from './serverLink';
import { SignInButtons } from './SignInButtons';

/** Sign-in on a phone, where it starts with which server. */
export function ServerChoice(): ReactElement {
  const { t } = useTranslation();
  const address = useChosenServer((chosen) => chosen.address) ?? defaultServer;
  return (
    <>
      {address ? <SignInButtons key={address} /> : null}
      <View style={styles.choices}>
        <Button
          variant={address ? 'plain' : 'primary'}
          icon="server-outline"
          label={address ? t('auth.server', { server: serverName(address) }) : t('auth.chooseServer')}
          onPress={() => void import('./ServerSheet').then(({ typeServer }) => typeServer())}
        />
        <Button
          variant={address ? 'plain' : 'secondary'}
          icon="qr-code-outline"
          label={t('qr.scan')}
          onPress={() => void import('./ServerSheet').then(({ scanServer }) => scanServer())}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.md } });
