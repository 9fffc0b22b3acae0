import { creditApi } from '@aiteam/contract/credits';
import { Count } from '@aiteam/contract/fields';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { request, useApi, writeCache } from '@/api';
import { FormSheet, TextField, useForm } from '@/components/form';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { useWorkspace, useWorkspaceId } from '@/state/workspace';
import { space } from '@/theme';
import { CreditFigures } from './CreditFigures';
import { Packs } from './Packs';

interface SheetProps {
  workspaceId: string;
  onClose: () => void;
}

// Digits only: "1.000" is a thousand in some languages and one in others.
const FloorForm = z.object({ floor: z.string().trim().min(1).regex(/^\d+$/).transform(Number).pipe(Count) });

function FloorSheet({ workspaceId, floor, onClose }: SheetProps & { floor: number }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(FloorForm, { floor: String(floor) });
  const params = { id: workspaceId };
  return (
    <FormSheet
      title={t('credits.setFloor')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async (body) =>
        writeCache(creditApi.get, { params }, await request(creditApi.setFloor, { params, body }))
      }
      onClose={onClose}
    >
      <TextField
        form={form}
        name="floor"
        label={t('credits.floor')}
        hint={t('credits.floorHint')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}

function BuySheet({ workspaceId, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  return (
    <Sheet ref={sheet} title={t('credits.buy')} onClose={onClose}>
      <Packs workspaceId={workspaceId} onBought={() => sheet.current?.close()} />
    </Sheet>
  );
}

export function CreditsSection(): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const isAdmin = useWorkspace()?.can.manage;
  const credits = useApi(creditApi.get, { params: { id: workspaceId } });
  const floor = credits.data?.floor;
  return (
    <SectionCard title={t('credits.title')} footer={t('credits.explanation')}>
      <View style={styles.figures}>
        <QueryView query={credits} skeleton={<Skeleton rows={1} />}>
          {(figures) => <CreditFigures {...figures} />}
        </QueryView>
      </View>
      {isAdmin && (
        <ListRow
          chevron
          icon="add-circle-outline"
          title={t('credits.buy')}
          onPress={() => openSheet((close) => <BuySheet workspaceId={workspaceId} onClose={close} />)}
        />
      )}
      {isAdmin && floor !== undefined && (
        <ListRow
          chevron
          icon="options-outline"
          title={t('credits.setFloor')}
          onPress={() =>
            openSheet((close) => <FloorSheet workspaceId={workspaceId} floor={floor} onClose={close} />)
          }
        />
      )}
      <ListRow
        chevron
        icon="receipt-outline"
        title={t('credits.history')}
        onPress={() => navigate('Ledger', { workspaceId })}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ figures: { padding: space.md } });
