import type { Workspace } from '@aiteam/contract/workspaces';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/i18n/translation';
import { useWorkspaceUnread } from '@/state/unread';

interface Props {
  workspace: Workspace;
  current?: boolean;
  onPress: () => void;
}

export function WorkspaceRow({
  workspace: { id, name, iconUrl, role },
  current,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const unread = useWorkspaceUnread()[id] ?? 0;
  return (
    <ListRow
      bold
      lines={1}
      title={name}
      subtitle={t(`members.${role}`)}
      aria-label={unread > 0 ? t('nav.withBadge', { name, count: unread }) : name}
      aria-current={current}
      leading={<Avatar square size={40} name={name} imageUrl={iconUrl} />}
      trailing={current ? <Icon name="checkmark-circle" tone="accent" /> : <Badge count={unread} />}
      onPress={onPress}
    />
  );
}
