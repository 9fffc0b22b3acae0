import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { PresenceAvatar } from '@/components/PresenceAvatar';
import { openSheet } from '@/components/layers';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { openDm } from '@/screens/channels/actions';
import { useMember } from '@/state/members';
import { usePresence } from '@/state/presence';
import { useMe } from '@/state/session';
import { space } from '@/theme';
import { AgentActivity } from './AgentActivity';
import { PresenceDetails } from './PresenceDetails';
import { openStatusSheet } from './StatusSheet';

function ProfileCard({ memberId, onClose }: { memberId: string; onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const member = useMember(memberId);
  const isMe = useMe().id === memberId;
  const state = usePresence(memberId);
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
        <Button
          label={t('presence.setStatus')}
          onPress={() => leave(() => openStatusSheet(state?.status ?? null))}
        />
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
        <PresenceAvatar memberId={memberId} size={64} />
        <View style={styles.lines}>
          <Text variant="small" tone="secondary">
            {leftAt ? t('presence.left') : (member.roleTitle ?? t(`members.${member.role}`))}
          </Text>
          <PresenceDetails memberId={memberId} />
        </View>
      </View>
      <AgentActivity agentId={memberId} onLeave={leave} />
    </Sheet>
  );
}

export function openProfileCard(memberId: string): void {
  openSheet((close) => <ProfileCard memberId={memberId} onClose={close} />);
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  lines: { flex: 1, gap: 2 },
});
