import { approvalApi, type Approval, type ComputerAction } from '@aiteam/contract/approvals';
import { reveal } from '@aiteam/contract/reveal';
import { shorten } from '@aiteam/contract/text';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { refresh, useAction } from '@/api';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { useMember } from '@/state/members';
import { useWorkspaceId } from '@/state/workspace';
import { space } from '@/theme';
import { ExactText } from './ExactText';
import { useApprovals } from './useApprovals';

const SETTLE_MS = 700;
const PREVIEW = { lines: 8, characters: 240 };

/** A request takes the place of the one before, so a double tap could otherwise approve it unread. */
function useHasSettled(): boolean {
  const [hasSettled, setHasSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasSettled;
}

function Quiet({ text }: { text: string }): ReactElement {
  return (
    <Text variant="small" tone="secondary">
      {text}
    </Text>
  );
}

function NewContent({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isWhole, setIsWhole] = useState(false);
  if (text === '') return <Quiet text={t('approvals.emptyFile')} />;

  const firstLines = text.split('\n', PREVIEW.lines).join('\n');
  const shown = isWhole ? text : shorten(text, Math.min(PREVIEW.characters, firstLines.length + 1));
  return (
    <>
      <Quiet text={t('approvals.content')} />
      <ExactText text={shown} />
      {shown !== text && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('approvals.showWhole')}
          onPress={() => setIsWhole(true)}
        />
      )}
    </>
  );
}

/** A command is never cut or scrolled, so Approve always comes after the whole of it. */
function ActionDetails({ action }: { action: ComputerAction }): ReactElement {
  const { t } = useTranslation();
  if (action.kind === 'run') {
    return (
      <>
        <ExactText text={action.command} />
        {action.skill !== null && <Quiet text={t('approvals.skill', { skill: action.skill })} />}
        <Quiet text={t('approvals.commandWarning')} />
      </>
    );
  }
  return (
    <>
      <ExactText text={action.path} />
      {action.kind === 'write' && <NewContent text={action.content} />}
    </>
  );
}

function Request({ approval, title }: { approval: Approval; title?: string }): ReactElement {
  const { t } = useTranslation();
  const { time } = useFormat();
  const workspaceId = useWorkspaceId();
  const { id, action, runId } = approval;
  const agent = useMember(approval.agentId)?.displayName ?? '';
  const name = useMember(approval.askedBy)?.displayName ?? '';
  const decide = useAction(approvalApi.decide, {
    onSettled: () => refresh(approvalApi.list, { id: workspaceId }),
  });
  const hasSettled = useHasSettled();
  const deciding = (state: 'approved' | 'denied') => ({
    disabled: decide.isPending || (state === 'approved' && !hasSettled),
    style: styles.button,
    onPress: () => decide.mutate({ params: { id }, body: { state } }),
  });

  return (
    <SectionCard padded title={title}>
      <View>
        <Text weight="semibold">
          {t(`approvals.${action.kind}`, { agent, computer: approval.computerName })}
        </Text>
        <Quiet text={t('approvals.inFolder', { folder: reveal(approval.folder) })} />
        <Quiet text={t('approvals.askedBy', { name, time: time(approval.expiresAt) })} />
      </View>
      {runId === null && <Notice text={t('approvals.private')} />}
      <ActionDetails action={action} />
      <View style={styles.buttons}>
        {runId !== null && (
          <Button
            variant="plain"
            label={t('approvals.viewRun')}
            onPress={() => navigate('Run', { workspaceId, runId })}
          />
        )}
        <Button variant="secondary" label={t('approvals.deny')} {...deciding('denied')} />
        <Button label={t('approvals.approve')} {...deciding('approved')} />
      </View>
    </SectionCard>
  );
}

export function ApprovalRequests(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useApprovals()} skeleton={null} empty={<></>}>
      {({ items }) => (
        <View style={styles.requests}>
          {items.map((approval, index) => (
            <Request
              key={`${index}:${approval.id}`}
              approval={approval}
              title={index === 0 ? t('approvals.title') : undefined}
            />
          ))}
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  requests: { padding: space.lg, gap: space.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
