import type { ReactElement } from 'react';
import { NavRow } from '@/components/NavRow';
import { useTranslation } from '@/i18n/translation';
import { switchTo, useOpenParams } from '@/navigation/navigate';
import { useWorkspaceUnread } from '@/state/unread';
import { useWorkspaceId } from '@/state/workspace';

export function UnreadRow(): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const count = useWorkspaceUnread()[workspaceId] ?? 0;
  const selected = useOpenParams('Unread') !== undefined;
  const label = t('home.unread');
  return (
    <NavRow
      testID="nav-Unread"
      icon={selected ? 'mail-unread' : 'mail-unread-outline'}
      label={label}
      aria-label={count > 0 ? t('nav.withBadge', { name: label, count }) : label}
      selected={selected}
      bold={count > 0}
      badge={count}
      onPress={() => switchTo('Unread', { workspaceId })}
    />
  );
}
