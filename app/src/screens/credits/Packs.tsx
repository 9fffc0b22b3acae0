import { creditApi } from '@aiteam/contract/credits';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useAction, useApi, writeCache } from '@/api';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { toast } from '@/components/toast';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';

export function Packs({
  workspaceId,
  onBought,
}: {
  workspaceId: string;
  onBought?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const params = { id: workspaceId };
  const packs = useApi(creditApi.packs, { staleTime: Infinity });
  // Kept until a purchase succeeds, so that pressing again after a lost answer buys once.
  const [attempt, setAttempt] = useState(randomUUID);
  const purchase = useAction(creditApi.purchase, {
    onSuccess(credits) {
      setAttempt(randomUUID());
      writeCache(creditApi.get, { params }, credits);
      toast.success(t('credits.added', { balance: number(credits.balance) }));
      onBought?.();
    },
  });

  return (
    <>
      <Notice text={t('credits.noPayment')} />
      <QueryView query={packs}>
        {({ items }) =>
          items.map(({ id, credits }) => (
            <Button
              key={id}
              variant="secondary"
              label={t('credits.addPack', { count: credits, amount: number(credits) })}
              disabled={purchase.isPending}
              onPress={() => purchase.mutate({ params, body: { packId: id, clientId: `${attempt}:${id}` } })}
            />
          ))
        }
      </QueryView>
    </>
  );
}
