import type { Task, TaskStatus } from '@aiteam/contract/tasks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import type { Tone } from '@/theme';

export const statusLooks: Record<TaskStatus, { icon: IconName; tone: Tone }> = {
  todo: { icon: 'ellipse-outline', tone: 'secondary' },
  in_progress: { icon: 'play-circle-outline', tone: 'info' },
  in_review: { icon: 'eye-outline', tone: 'warning' },
  done: { icon: 'checkmark-circle', tone: 'success' },
};

export function StatusPill({ status }: { status: TaskStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag pill label={t(`tasks.status.${status}`)} {...statusLooks[status]} />;
}

export function DueTag({ task: { dueAt, status } }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!dueAt) return null;
  const day = format.day(dueAt);
  const overdue = status !== 'done' && differenceInCalendarDays(parseISO(dueAt), new Date()) < 0;
  return overdue ? (
    <Tag pill icon="alert-circle" tone="error" label={t('tasks.overdue', { day })} />
  ) : (
    <Tag pill icon="calendar-outline" label={day} />
  );
}
