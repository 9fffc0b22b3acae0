import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Doorway } from './Doorway';
import { SignInButtons } from './SignInButtons';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Doorway
      emblem={<Avatar square size={80} name={t('nav.appName')} />}
      title={t('nav.appName')}
      message={t('auth.tagline')}
    >
      <SignInButtons />
    </Doorway>
  );
}
