import { agentApi, AgentPermissions, type Agent } from '@aiteam/contract/agents';
import { permissionApi } from '@aiteam/contract/permissions';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { request, useApi } from '@/api';
import { FormSheet, TextField, useForm } from '@/components/form';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { saveAgent } from '@/screens/agents/saveAgent';

// Digits only: "1.000" is a thousand in some languages and one in others.
const CapForm = z.object({
  dailyCreditCap: z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^\d*$/)
    .transform((digits) => (digits ? Number(digits) : null))
    .pipe(AgentPermissions.shape.dailyCreditCap),
});

function CapSheet({ agent, onClose }: { agent: Agent; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(CapForm, { dailyCreditCap: String(agent.dailyCreditCap ?? '') });
  return (
    <FormSheet
      title={t('permissions.cap.title')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(body) => saveAgent(request(agentApi.update, { params: { id: agent.id }, body }))}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="dailyCreditCap"
        label={t('permissions.cap.field')}
        hint={t('permissions.cap.hint')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}

export function DailyCapRow({ agent }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const spending = useApi(permissionApi.spending, { params: { id: agent.id } }).data;
  return (
    <ListRow
      chevron
      title={t('permissions.cap.title')}
      subtitle={spending && t('permissions.cap.used', { number: number(spending.credits) })}
      detail={agent.dailyCreditCap === null ? t('permissions.cap.none') : number(agent.dailyCreditCap)}
      onPress={() => openSheet((close) => <CapSheet agent={agent} onClose={close} />)}
    />
  );
}
