import { taskApi } from '@aiteam/contract/tasks';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useApi } from '@/api';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { useMember, useMembers } from '@/state/members';
import { useMe } from '@/state/session';
import { useWorkspace, useWorkspaceId } from '@/state/workspace';

const NEW_FOR_MS = 7 * 24 * 60 * 60_000;

const isRecent = (moment: string): boolean => Date.now() - Date.parse(moment) < NEW_FOR_MS;

// Home is the first screen, so these sheets stay out of its code.
async function invite(): Promise<void> {
  (await import('@/screens/invites/InviteSheet')).openInviteSheet();
}

async function createTask(): Promise<void> {
  const { NewTaskSheet } = await import('@/screens/tasks/NewTaskSheet');
  openSheet((close) => <NewTaskSheet onClose={close} />);
}

/** For a workspace's creator, in its first week. Each step goes once it is done. */
export function NextSteps({ style }: { style?: ViewStyle }): ReactElement | null {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const me = useMember(useMe().id);
  const isNew = useWorkspace()?.createdBy === me?.memberId && me !== undefined && isRecent(me.joinedAt);
  const members = useMembers().data;
  const tasks = useApi(taskApi.counts, { params: { id: workspaceId }, enabled: isNew }).data;
  if (!isNew || !members || !tasks) return null;

  const agents = members.filter(({ memberType }) => memberType === 'agent').length;
  const steps = [
    {
      done: members.length - agents > 1,
      title: t('workspaces.stepInvite'),
      icon: 'person-add-outline',
      onPress: invite,
    },
    {
      done: agents > 0,
      title: t('workspaces.stepAgent'),
      icon: 'sparkles-outline',
      onPress: () => navigate('Templates', { workspaceId }),
    },
    {
      done: Object.values(tasks).some((count) => count > 0),
      title: t('workspaces.stepTask'),
      icon: 'checkbox-outline',
      onPress: createTask,
    },
  ] as const;
  const left = steps.filter(({ done }) => !done);
  if (left.length === 0) return null;

  return (
    <View style={style}>
      <SectionCard title={t('workspaces.nextSteps')}>
        {left.map(({ title, icon, onPress }) => (
          <ListRow key={icon} chevron tone="accent" title={title} icon={icon} onPress={onPress} />
        ))}
      </SectionCard>
    </View>
  );
}
