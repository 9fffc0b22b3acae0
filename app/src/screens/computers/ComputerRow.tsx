import type { Computer } from '@aiteam/contract/computers';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';

interface Props extends Omit<ListRowProps, 'title'> {
  /** Only its owner is told its folder. */
  computer: Omit<Computer, 'folder'> & { folder?: string };
}

export function ComputerRow({ computer, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const { relative } = useFormat();
  const { name, system, folder, online, lastSeenAt } = computer;
  const lastSeen = !online && lastSeenAt && t('computers.lastSeen', { when: relative(lastSeenAt) });
  return (
    <ListRow
      icon="desktop-outline"
      title={name}
      lines={4}
      subtitle={[folder ? `${system} · ${folder}` : system, lastSeen].filter(Boolean).join('\n')}
      tag={
        <Tag
          label={t(online ? 'computers.online' : 'computers.offline')}
          tone={online ? 'success' : 'secondary'}
        />
      }
      {...row}
    />
  );
}
