import { messageApi, type Message } from '@aiteam/contract/messages';
import { useRef, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { request } from '@/api';
import { Field, FieldError, FormSheet, useForm } from '@/components/form';
import { Input, type InputProps } from '@/components/Input';
import { useTranslation } from '@/i18n/translation';
import { MentionPicker } from '@/screens/chat/MentionPicker';
import { useMessageEditor } from '@/screens/chat/useMessageEditor';

interface Props {
  message: Message;
  onClose: () => void;
}

export function EditMessageSheet({ message, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  // Set once, as a browser starts at the beginning, and then left to the user.
  const [startCaret, setStartCaret] = useState<InputProps['selection']>({
    start: message.text.length,
    end: message.text.length,
  });
  const opened = { text: message.text, mentionHints: message.mentions };
  const form = useForm(messageApi.edit.body, opened);
  const error = useFormState({ control: form.control }).errors.text?.message;
  const editor = useMessageEditor(field, opened, ({ text, mentionHints }) => {
    form.setValue('text', text, { shouldDirty: true, shouldValidate: error !== undefined });
    form.setValue('mentionHints', mentionHints);
  });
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
      <Field label={t('messages.text')} error={error}>
        <Input
          ref={field}
          multiline
          autoFocus
          aria-label={t('messages.text')}
          defaultValue={editor.text}
          invalid={error !== undefined}
          selection={startCaret}
          onLayout={() => setStartCaret(undefined)}
          onChange={editor.countEdit}
          onChangeText={editor.setText}
          onSelectionChange={({ nativeEvent }) => editor.setCaret(nativeEvent.selection.end)}
          onKeyPress={editor.onKeyPress}
        />
        {editor.suggestions.length > 0 && (
          <MentionPicker members={editor.suggestions} active={editor.active} onPick={editor.mention} />
        )}
      </Field>
    </FormSheet>
  );
}
