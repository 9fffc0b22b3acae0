import { messageApi, type Message } from '@aiteam/contract/messages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '@/api';
import { FieldError, FormSheet, TextField, useForm } from '@/components/form';

export function EditMessageSheet({
  message,
  onClose,
}: {
  message: Message;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm(messageApi.edit.body, { text: message.text, mentionHints: message.mentions });
  return (
    <FormSheet
      title={t('messages.editTitle')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(body) => {
        const isEmpty = body.text.trim() === '' && message.attachmentIds.length === 0;
        if (isEmpty) throw new FieldError('text', t('messages.emptyEdit'));
        return request(messageApi.edit, { params: { id: message.id }, body });
      }}
      onClose={onClose}
    >
      <TextField form={form} name="text" label={t('messages.text')} multiline autoFocus />
    </FormSheet>
  );
}
