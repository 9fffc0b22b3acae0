import type { ReactElement } from 'react';
import * as z from 'zod';
import { serverAddress } from '@/api/server';
import { FieldError, FormSheet, TextField, useForm } from '@/components/form';
import { openSheet } from '@/components/layers';
import { scanQr } from '@/components/qr/scanQr';
import { i18n } from '@/i18n';
import { useTranslation } from '@/i18n/translation';
import { enterServer, faultOfServer, moveToServer } from './changeServer';
import { readServerLink, type ServerLink } from './serverLink';

const ServerForm = z.object({ address: z.string() });

async function findServer({ address }: z.output<typeof ServerForm>): Promise<ServerLink> {
  const link = readServerLink(address);
  if (!link) throw new FieldError('address', i18n.t('auth.notAnAddress'));
  const fault = await faultOfServer(link);
  if (fault) throw new FieldError('address', fault);
  return link;
}

function ServerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(ServerForm, { address: serverAddress() });
  return (
    <FormSheet
      title={t('auth.chooseServer')}
      form={form}
      submitLabel={t('auth.continue')}
      onSubmit={findServer}
      onDone={enterServer}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="address"
        label={t('auth.serverAddress')}
        hint={t('auth.serverHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        autoFocus
      />
    </FormSheet>
  );
}

export const typeServer = (): void => openSheet((close) => <ServerSheet onClose={close} />);

export async function scanServer(): Promise<void> {
  const texts = { hint: i18n.t('auth.scanHint'), wrongCode: i18n.t('auth.notAnAddress') };
  const link = await scanQr({ ...texts, read: readServerLink });
  if (link) await moveToServer(link);
}
