import type { Member } from '@aiteam/contract/members';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { MemberAvatar } from '@/components/MemberAvatar';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { navigate } from '@/navigation/navigate';
import { openDm } from '@/screens/channels/actions';
import { useMember } from '@/state/members';
import { usePresenceIsLive } from '@/state/presence';
import { useMe } from '@/state/session';
import { space } from '@/theme';
import { AgentActivity } from './AgentActivity';
import { openStatusSheet } from './StatusSheet';

function PresenceLines({ member: { presence, lastActiveAt, status } }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Text weight="semibold">{t(`presence.${presence}`)}</Text>
      {lastActiveAt && (
        <Text variant="small" tone="secondary">
          {t('presence.lastActive', { when: format.dateTime(lastActiveAt) })}
        </Text>
      )}
      {status && <Text>{t('presence.statusLine', { emoji: status.emoji, text: status.text })}</Text>}
      {status?.expiresAt && (
        <Text variant="small" tone="secondary">
          {t('presence.until', { when: format.dateTime(status.expiresAt) })}
        </Text>
      )}
    </>
  );
}

export function ProfileCard({
  memberId,
  onClose,
}: {
  memberId: string;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const member = useMember(memberId);
  const isMe = useMe().id === memberId;
  const live = usePresenceIsLive();
  const sheet = useRef<SheetHandle>(null);
  if (!member) return null;

  const { workspaceId, leftAt } = member;
  const leave = (after: () => void): void => sheet.current?.close(after);
  const buttons = (
    <>
      {member.memberType === 'agent' && (
        <Button
          variant="secondary"
          label={t('presence.openAgent')}
          onPress={() => leave(() => navigate('Agent', { workspaceId, agentId: memberId }))}
        />
      )}
      {isMe ? (
        <Button label={t('presence.setStatus')} onPress={() => leave(() => openStatusSheet(member.status))} />
      ) : (
        <Button
          icon="chatbubble-outline"
          label={t('presence.message')}
          onPress={() => leave(() => void openDm(workspaceId, memberId))}
        />
      )}
    </>
  );

  return (
    <Sheet ref={sheet} title={member.displayName} footer={leftAt ? undefined : buttons} onClose={onClose}>
      <View style={styles.summary}>
        <MemberAvatar memberId={memberId} size={64} />
        <View style={styles.lines}>
          <Text variant="small" tone="secondary">
            {leftAt ? t('presence.left') : (member.roleTitle ?? t(`members.${member.role}`))}
          </Text>
          {live && !leftAt && <PresenceLines member={member} />}
        </View>
      </View>
      {live && member.presence === 'busy' && <AgentActivity agentId={memberId} onLeave={leave} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  lines: { flex: 1, gap: 2 },
});
