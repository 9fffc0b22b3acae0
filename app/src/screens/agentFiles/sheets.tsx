import { agentFileApi, type AgentFile } from '@aiteam/contract/agent-files';
import type { Agent } from '@aiteam/contract/agents';
import type { ReactElement } from 'react';
import { request } from '@/api';
import { FormSheet, TextField, useForm } from '@/components/form';
import { useTranslation } from '@/i18n/translation';
import { blameFileName, storeFile } from './actions';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

interface ForAgent {
  agent: Agent;
  onClose: () => void;
}

export function NewFileSheet({ agent: { id }, onClose }: ForAgent): ReactElement {
  const { t } = useTranslation();
  const form = useForm(agentFileApi.create.body, { fileName: '', text: '' });
  return (
    <FormSheet
      title={t('agentFiles.newText')}
      form={form}
      submitLabel={t('common.create')}
      onSubmit={(body) =>
        request(agentFileApi.create, { params: { id }, body }).then(storeFile, blameFileName)
      }
      onClose={onClose}
    >
      <TextField
        form={form}
        name="fileName"
        label={t('agentFiles.name')}
        hint={t('agentFiles.nameHint')}
        autoFocus
        {...AS_TYPED}
      />
      <TextField form={form} name="text" label={t('agentFiles.text')} multiline />
    </FormSheet>
  );
}

export function RememberSheet({ agent: { id }, onClose }: ForAgent): ReactElement {
  const { t } = useTranslation();
  const form = useForm(agentFileApi.remember.body, { text: '' });
  return (
    <FormSheet
      title={t('agentFiles.addNote')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(body) => request(agentFileApi.remember, { params: { id }, body }).then(storeFile)}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="text"
        label={t('agentFiles.note')}
        hint={t('agentFiles.noteHint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

export function RenameSheet({
  file: { id, fileName },
  onClose,
}: {
  file: AgentFile;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm(agentFileApi.rename.body, { fileName });
  return (
    <FormSheet
      title={t('common.rename')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(body) =>
        request(agentFileApi.rename, { params: { id }, body }).then(storeFile, blameFileName)
      }
      onClose={onClose}
    >
      <TextField form={form} name="fileName" label={t('agentFiles.name')} autoFocus {...AS_TYPED} />
    </FormSheet>
  );
}
