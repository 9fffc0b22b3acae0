import { creditApi, type LedgerEntry } from '@aiteam/contract/credits';
import type { ReactElement } from 'react';
import { usePagedApi } from '@/api';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { MemberAvatar } from '@/components/MemberAvatar';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { useMember } from '@/state/members';

function LedgerRow({ entry: { delta, reason, memberId, createdAt } }: { entry: LedgerEntry }): ReactElement {
  const { t } = useTranslation();
  const { number, dateTime } = useFormat();
  const name = useMember(memberId)?.displayName ?? '';
  return (
    <ListRow
      leading={<MemberAvatar memberId={memberId} />}
      title={t(`credits.reason.${reason}`, { name })}
      subtitle={dateTime(createdAt)}
      trailing={
        <Text weight="semibold" tone={delta > 0 ? 'success' : 'text'}>
          {delta > 0 ? `+${number(delta)}` : number(delta)}
        </Text>
      }
    />
  );
}

export default function LedgerScreen({ workspaceId }: RouteParams['Ledger']): ReactElement {
  const { t } = useTranslation();
  const ledger = usePagedApi(creditApi.ledger, { params: { id: workspaceId } });
  return (
    <Screen title={t('credits.history')} width="column">
      <PagedList
        query={ledger}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        empty={<EmptyState icon="receipt-outline" title={t('credits.noHistory')} />}
      />
    </Screen>
  );
}
