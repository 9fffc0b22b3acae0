import { creditApi, isOutOfCredits } from '@aiteam/contract/credits';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, writeCache } from '@/api';
import { openSheet } from '@/components/layers';
import { QueryView } from '@/components/QueryView';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { onServerEvent } from '@/state/connection';
import { useWorkspace, useWorkspaceId } from '@/state/workspace';
import { CreditFigures } from './CreditFigures';
import { Packs } from './Packs';

let wallsOpen = 0;

function WallSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const workspaceId = useWorkspaceId();
  const isAdmin = useWorkspace()?.can.manage;
  const credits = useApi(creditApi.get, { params: { id: workspaceId } });
  const lifted = credits.data !== undefined && !isOutOfCredits(credits.data);

  useEffect(() => {
    wallsOpen++;
    return () => void wallsOpen--;
  }, []);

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
function openCreditWall(): void {
  if (wallsOpen === 0) openSheet((close) => <WallSheet onClose={close} />);
}

/** Opens the wall when an agent could not act on something that the user did. */
export function CreditWall(): null {
  const id = useWorkspaceId();
  useEffect(
    () =>
      onServerEvent('credit.wall', (walls) => {
        const wall = walls.findLast(({ workspaceId }) => workspaceId === id);
        if (!wall) return;
        writeCache(creditApi.get, { params: { id } }, { balance: wall.balance, floor: wall.floor });
        openCreditWall();
      }),
    [id],
  );
  return null;
}
