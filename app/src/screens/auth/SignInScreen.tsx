import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import logo from '../../../assets/logo.png';
import { Doorway } from './Doorway';
import { SignInButtons } from './SignInButtons';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Doorway
      emblem={<Image source={logo} accessibilityLabel="" style={{ width: 80, height: 80 }} />}
      title={t('nav.appName')}
      message={t('auth.tagline')}
    >
      <SignInButtons />
    </Doorway>
  );
}
