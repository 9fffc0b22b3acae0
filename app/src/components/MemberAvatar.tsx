import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n/translation';
import { radius, space } from '@/theme';
import { PresenceAvatar, type PresenceAvatarProps } from './PresenceAvatar';
import { InsidePressable, Pressable } from './Pressable';
import { toast } from './toast';

/** Buttons cannot nest, so inside one the avatar is a shortcut for the pointer alone. */
const POINTER_ONLY = { role: 'none', accessible: false, tabIndex: -1, 'aria-label': undefined } as const;

function openCard(memberId: string): void {
  import('@/screens/presence/ProfileCard').then((card) => card.openProfileCard(memberId), toast.failure);
}

interface Props extends Omit<PresenceAvatarProps, 'children'> {
  /** False in a picker, where any tap chooses. */
  opensCard?: boolean;
}

/** A member's picture with their live presence. A tap opens their card. */
export function MemberAvatar({ opensCard = true, ...avatar }: Props): ReactElement {
  const { t } = useTranslation();
  const isNested = useContext(InsidePressable);
  return (
    <PresenceAvatar {...avatar}>
      {opensCard && (
        <Pressable
          testID="avatar"
          aria-label={t('presence.viewProfile')}
          {...(isNested ? POINTER_ONLY : { hitSlop: space.sm })}
          onPress={() => openCard(avatar.memberId)}
          style={[StyleSheet.absoluteFill, styles.round]}
        />
      )}
    </PresenceAvatar>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: radius.pill } });
