import { channelApi } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { request } from '@/api';
import { FormSheet, TextField, useForm } from '@/components/form';
import { openSheet } from '@/components/layers';
import { SwitchRow } from '@/components/SwitchRow';
import { useTranslation } from '@/i18n/translation';
import { blameName, enterChannel } from './actions';

interface Props {
  workspaceId: string;
  onClose: () => void;
}

function CreateChannelSheet({ workspaceId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm(channelApi.create.body, { name: '', topic: '', isPrivate: false });
  const { field: privacy } = useController({ control: form.control, name: 'isPrivate' });
  return (
    <FormSheet
      title={t('channels.create')}
      form={form}
      submitLabel={t('common.create')}
      onSubmit={(body) => request(channelApi.create, { params: { id: workspaceId }, body }).catch(blameName)}
      onDone={enterChannel}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('channels.name')} autoCapitalize="none" autoFocus />
      <TextField form={form} name="topic" label={t('channels.topic')} hint={t('channels.topicHint')} />
      <SwitchRow
        title={t('channels.private')}
        subtitle={t('channels.privateHint')}
        value={privacy.value ?? false}
        onChange={privacy.onChange}
        style={styles.flush}
      />
    </FormSheet>
  );
}

export function openCreateChannel(workspaceId: string): void {
  openSheet((close) => <CreateChannelSheet workspaceId={workspaceId} onClose={close} />);
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0 } });
