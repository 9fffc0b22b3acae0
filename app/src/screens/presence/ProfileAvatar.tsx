import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openSheet } from '@/components/layers';
import { MemberAvatar } from '@/components/MemberAvatar';
import { Pressable } from '@/components/Pressable';
import { space } from '@/theme';
import { ProfileCard } from './ProfileCard';

/** An avatar that opens its member's card. Buttons cannot nest, so inside one use `MemberAvatar`. */
export function ProfileAvatar(avatar: ComponentProps<typeof MemberAvatar>): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      aria-label={t('presence.viewProfile')}
      feedback="fade"
      hitSlop={space.sm}
      onPress={() => openSheet((close) => <ProfileCard memberId={avatar.memberId} onClose={close} />)}
    >
      <MemberAvatar {...avatar} />
    </Pressable>
  );
}
