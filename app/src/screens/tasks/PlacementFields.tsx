import { channelApi } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { SelectField } from '@/components/form';
import { openSheet } from '@/components/layers';
import { MemberAvatar } from '@/components/MemberAvatar';
import { channelOption, memberOptions, pickOption, type Option } from '@/components/pickers';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { useMember, useMembers } from '@/state/members';
import { useWorkspaceId } from '@/state/workspace';
import { DueDaySheet } from './DueDaySheet';
import type { TaskPlacement } from './taskSync';

interface Props {
  value: TaskPlacement;
  /** Gets only the field that was picked. */
  onChange: (change: Partial<TaskPlacement>) => void;
}

/** A task's assignee, channel and due day. */
export function PlacementFields({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { assigneeId, channelId, dueAt } = value;
  const members = useMembers().data ?? [];
  const assignee = useMember(assigneeId);
  const channels = useApi(channelApi.list, { params: { id: useWorkspaceId() } }).data?.items ?? [];
  const channelName = channels.find(({ id }) => id === channelId)?.name ?? t('tasks.otherChannel');

  async function pick(field: keyof TaskPlacement, title: string, options: Option<string | null>[]) {
    const picked = await pickOption({ title, options, selected: value[field] });
    if (picked !== undefined) onChange({ [field]: picked });
  }

  const pickAssignee = () =>
    pick('assigneeId', t('tasks.assignee'), [
      { value: null, label: t('tasks.unassigned'), icon: 'person-outline' },
      ...memberOptions(members),
    ]);

  const pickChannel = () =>
    pick('channelId', t('tasks.channel'), [
      {
        value: null,
        label: t('tasks.noChannel'),
        description: t('tasks.noChannelHint'),
        icon: 'people-outline',
      },
      ...channels.filter(({ can }) => can.post).map(channelOption),
    ]);

  const pickDueDay = () =>
    openSheet((close) => (
      <DueDaySheet dueAt={dueAt} onPick={(day) => onChange({ dueAt: day })} onClose={close} />
    ));

  return (
    <>
      <SelectField
        label={t('tasks.assignee')}
        icon={assigneeId ? undefined : 'person-outline'}
        leading={assigneeId && <MemberAvatar memberId={assigneeId} size={24} />}
        value={assigneeId ? (assignee?.displayName ?? t('tasks.someone')) : t('tasks.unassigned')}
        onPress={() => void pickAssignee()}
      />
      <SelectField
        label={t('tasks.channel')}
        icon="chatbubble-outline"
        value={channelId ? channelName : t('tasks.noChannel')}
        onPress={() => void pickChannel()}
      />
      <SelectField
        label={t('tasks.dueDay')}
        icon="calendar-outline"
        value={dueAt ? format.day(dueAt) : t('tasks.noDueDay')}
        onPress={pickDueDay}
      />
    </>
  );
}
