import { computerApi, type AnsweringMachine } from '@aiteam/contract/computers';
import { limits } from '@aiteam/contract/limits';
import { reveal } from '@aiteam/contract/reveal';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { hasCode, useAction, useApi } from '@/api';
import { Button } from '@/components/Button';
import { openSheet } from '@/components/layers';
import { Notice } from '@/components/Notice';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { errorText } from '@/i18n/errorText';
import { useTranslation } from '@/i18n/translation';
import { ExactText } from './ExactText';
import { PairingSteps } from './PairingSteps';

/** Counted from when the code was asked for, because this device's clock may differ from the server's. */
function useSecondsLeft(askedAt: number): number {
  const [now, setNow] = useState(0);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticking);
  }, []);
  return limits.pairingMinutes * 60 - Math.max(0, Math.floor((now - askedAt) / 1000));
}

function MachineToConfirm({
  machine: { name, system, folder, check },
}: {
  machine: AnsweringMachine;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label">{`${reveal(name)} · ${system}`}</Text>
      <ExactText text={folder} />
      <Text>{t('computers.confirmCheck')}</Text>
      <Text variant="title" center>
        {check}
      </Text>
    </>
  );
}

type OnLinked = (computerId: string) => void;

function LinkSheet({ onLinked, onClose }: { onLinked?: OnLinked; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  // The sheet shows this failure itself.
  const issue = useAction(computerApi.pairingCode, { onError: () => undefined });
  const { mutate: askForCode, data: issued } = issue;
  useEffect(() => askForCode({}), [askForCode]);
  const secondsLeft = useSecondsLeft(issue.submittedAt);

  const params = { id: issued?.id ?? '' };
  const confirm = useAction(computerApi.confirm, {
    onSuccess({ id, name }) {
      onLinked?.(id);
      sheet.current?.close(() => toast.success(t('computers.linked', { name })));
    },
  });
  const reject = useAction(computerApi.unlink, { onSuccess: () => askForCode({}) });
  const pairing = useApi(computerApi.pairing, { params, enabled: !!issued, persist: false });
  const isGone = [pairing.error, confirm.error].some((error) => hasCode(error, 'not_found'));
  const machine = isGone ? undefined : pairing.data?.machine;

  function startAgain(): void {
    confirm.reset();
    askForCode({});
  }

  function content(): ReactElement {
    if (issue.error)
      return (
        <Notice
          tone="error"
          text={errorText(issue.error)}
          action={{ label: t('common.retry'), onPress: startAgain }}
        />
      );
    if (!issued) return <Skeleton />;
    if (machine) return <MachineToConfirm machine={machine} />;
    if (isGone || secondsLeft <= 0)
      return (
        <Notice
          text={t('computers.expired')}
          action={{ label: t('computers.newCode'), onPress: startAgain }}
        />
      );
    return <PairingSteps code={issued.code} secondsLeft={secondsLeft} />;
  }

  return (
    <Sheet
      ref={sheet}
      title={t(machine ? 'computers.confirmTitle' : 'computers.link')}
      onClose={onClose}
      footer={
        machine && (
          <>
            <Button
              variant="secondary"
              label={t('computers.notMine')}
              busy={reject.isPending}
              onPress={() => reject.mutate({ params })}
            />
            <Button
              label={t('computers.confirm')}
              busy={confirm.isPending}
              onPress={() => confirm.mutate({ params })}
            />
          </>
        )
      }
    >
      {content()}
    </Sheet>
  );
}

export function openLinkSheet(onLinked?: OnLinked): void {
  openSheet((close) => <LinkSheet onLinked={onLinked} onClose={close} />);
}
