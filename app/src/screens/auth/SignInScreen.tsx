import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from '@/i18n/translation';
import { canChooseServer } from '@/platform/defaultServer';
import logo from '../../../assets/logo.png';
import { Doorway } from './Doorway';
import { ServerChoice } from './ServerChoice';
import { SignInButtons } from './SignInButtons';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Doorway
      emblem={<Image source={logo} accessibilityLabel="" style={{ width: 80, height: 80 }} />}
      title={t('nav.appName')}
      message={t('auth.tagline')}
    >
      {canChooseServer ? <ServerChoice /> : <SignInButtons />}
    </Doorway>
  );
}
