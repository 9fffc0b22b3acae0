import { channelApi, type Channel } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { request } from '@/api';
import { FormSheet, TextField, useForm } from '@/components/form';
import { openSheet } from '@/components/layers';
import { useTranslation } from '@/i18n/translation';
import { blameName, storeChannel } from './actions';

type TextProperty = 'name' | 'topic';

interface Props {
  channel: Channel;
  property: TextProperty;
  onClose: () => void;
}

function EditChannelSheet({ channel, property, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm(channelApi.update.body, { [property]: channel[property] });
  return (
    <FormSheet
      title={t(property === 'name' ? 'channels.rename' : 'channels.editTopic')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(body) =>
        request(channelApi.update, { params: { id: channel.id }, body }).then(storeChannel, blameName)
      }
      onClose={onClose}
    >
      <TextField form={form} name={property} label={t(`channels.${property}`)} autoFocus />
    </FormSheet>
  );
}

export function openEditChannel(channel: Channel, property: TextProperty): void {
  openSheet((close) => <EditChannelSheet channel={channel} property={property} onClose={close} />);
}
