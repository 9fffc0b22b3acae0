import { computerApi, type Computer } from '@aiteam/contract/computers';
import type { ReactElement } from 'react';
import { useAction, useApi } from '@/api';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { toast } from '@/components/toast';
import { useTranslation } from '@/i18n/translation';
import { ComputerRow } from './ComputerRow';
import { openLinkSheet } from './LinkSheet';

function LinkedComputer({ computer }: { computer: Computer }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = computer;
  const unlink = useAction(computerApi.unlink, {
    onSuccess: () => toast.success(t('computers.unlinked', { name })),
  });
  const title = t('computers.unlinkNamed', { name });

  async function ask(): Promise<void> {
    const question = { title, message: t('computers.unlinkMessage'), action: t('computers.unlink') };
    if (await confirm({ ...question, destructive: true })) unlink.mutate({ params: { id } });
  }

  return (
    <ComputerRow
      computer={computer}
      actions={
        <Button
          variant="plain"
          label={t('computers.unlink')}
          aria-label={title}
          busy={unlink.isPending}
          onPress={ask}
        />
      }
    />
  );
}

export default function ComputersScreen(): ReactElement {
  const { t } = useTranslation();
  const computers = useApi(computerApi.list);
  const link = { label: t('computers.link'), onPress: () => openLinkSheet() };
  return (
    <Screen scroll title={t('computers.title')}>
      <QueryView
        query={computers}
        empty={
          <EmptyState
            icon="desktop-outline"
            title={t('computers.emptyTitle')}
            message={t('computers.hint')}
            action={link}
          />
        }
      >
        {({ items }) => (
          <>
            <SectionCard footer={t('computers.listFooter')}>
              {items.map((computer) => (
                <LinkedComputer key={computer.id} computer={computer} />
              ))}
            </SectionCard>
            <Button icon="add" {...link} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
