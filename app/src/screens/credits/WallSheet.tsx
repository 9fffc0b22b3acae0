import { creditApi, isOutOfCredits } from '@aiteam/contract/credits';
import { useEffect, useRef, type ReactElement } from 'react';
import { useApi } from '@/api';
import { openSheet } from '@/components/layers';
import { QueryView } from '@/components/QueryView';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { useWorkspace, useWorkspaceId } from '@/state/workspace';
import { CreditFigures } from './CreditFigures';
import { Packs } from './Packs';

let isOpen = false;

function WallSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const workspaceId = useWorkspaceId();
  const isAdmin = useWorkspace()?.can.manage;
  const credits = useApi(creditApi.get, { params: { id: workspaceId } });
  const lifted = credits.data !== undefined && !isOutOfCredits(credits.data);

  useEffect(() => () => void (isOpen = false), []);

  useEffect(() => {
    if (lifted) sheet.current?.close();
  }, [lifted]);

  return (
    <Sheet ref={sheet} title={t('credits.wallTitle')} onClose={onClose}>
      <Text tone="secondary">{t('credits.wallMessage')}</Text>
      <QueryView query={credits}>{(figures) => <CreditFigures {...figures} />}</QueryView>
      {isAdmin ? <Packs workspaceId={workspaceId} /> : <Text>{t('credits.askAdmin')}</Text>}
    </Sheet>
  );
}

/** Shows the wall for the open workspace, until the user closes it or an admin adds credits. */
export function openCreditWall(): void {
  if (!isOpen) openSheet((close) => <WallSheet onClose={close} />);
  isOpen = true;
}
