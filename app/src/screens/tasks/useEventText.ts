import { plainText } from '@aiteam/contract/markdown';
import type { TaskEvent } from '@aiteam/contract/tasks';
import { useTranslation } from '@/i18n/translation';
import { useMember } from '@/state/members';

/** One sentence that says who did what to a task. */
export function useEventText(event: TaskEvent): string {
  const { t } = useTranslation();
  const assigneeId = event.kind === 'assigned' ? event.payload.assigneeId : null;
  const name = useMember(event.actorId)?.displayName ?? t('tasks.someone');
  const assignee = useMember(assigneeId)?.displayName ?? t('tasks.someone');
  switch (event.kind) {
    case 'created':
      return t('tasks.event.created', { name });
    case 'comment':
      return t('tasks.event.comment', { name, text: plainText(event.payload.text) });
    case 'status':
      return t('tasks.event.status', {
        name,
        from: t(`tasks.status.${event.payload.from}`),
        to: t(`tasks.status.${event.payload.to}`),
      });
    case 'assigned':
      if (!assigneeId) return t('tasks.event.unassigned', { name });
      if (assigneeId === event.actorId) return t('tasks.event.claimed', { name });
      return t('tasks.event.assigned', { name, assignee });
  }
}
