import { TaskStatus } from '@aiteam/contract/tasks';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/Chip';
import { memberOptions, pickOption } from '@/components/pickers';
import { useTranslation } from '@/i18n/translation';
import { useMember, useMembers } from '@/state/members';
import { useMe } from '@/state/session';
import { statusLooks } from './TaskTags';

export interface Filters {
  status?: TaskStatus;
  /** A member, or `none`. */
  assigneeId?: string;
}

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function BoardFilters({ filters: { status, assigneeId }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const members = useMembers().data ?? [];
  const assignee = useMember(assigneeId);
  const mine = assigneeId === me.id;

  async function pickStatus(): Promise<void> {
    const picked = await pickOption<TaskStatus | null>({
      title: t('tasks.statusLabel'),
      selected: status ?? null,
      options: [
        { value: null, label: t('tasks.anyStatus'), icon: 'albums-outline' },
        ...TaskStatus.options.map((value) => ({
          value,
          label: t(`tasks.status.${value}`),
          icon: statusLooks[value].icon,
        })),
      ],
    });
    if (picked !== undefined) onChange({ assigneeId, status: picked ?? undefined });
  }

  async function pickAssignee(): Promise<void> {
    const picked = await pickOption<string | null>({
      title: t('tasks.assignee'),
      selected: assigneeId ?? null,
      options: [
        { value: null, label: t('tasks.anyone'), icon: 'people-outline' },
        { value: 'none', label: t('tasks.unassigned'), icon: 'person-outline' },
        ...memberOptions(members),
      ],
    });
    if (picked !== undefined) onChange({ status, assigneeId: picked ?? undefined });
  }

  return (
    <ChipRow onClear={status || assigneeId ? () => onChange({}) : undefined}>
      <Chip
        dropdown
        selected={status !== undefined}
        label={status ? t(`tasks.status.${status}`) : t('tasks.statusLabel')}
        onPress={() => void pickStatus()}
      />
      <Chip
        dropdown
        selected={assigneeId !== undefined}
        label={assignee?.displayName ?? t(assigneeId === 'none' ? 'tasks.unassigned' : 'tasks.assignee')}
        onPress={() => void pickAssignee()}
      />
      <Chip
        selected={mine}
        label={t('tasks.mine')}
        onPress={() => onChange({ status, assigneeId: mine ? undefined : me.id })}
      />
    </ChipRow>
  );
}
