import type { Channel } from '@aiteam/contract/channels';
import { limits } from '@aiteam/contract/limits';
import type { Message } from '@aiteam/contract/messages';
import { countCodePoints } from '@aiteam/contract/text';
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { fitToText } from '@/platform/textField';
import { AttachButton } from '@/screens/attachments/AttachButton';
import { UploadTray } from '@/screens/attachments/UploadTray';
import { useUploads } from '@/screens/attachments/useUploads';
import { AgentNotices } from '@/screens/runs/AgentNotices';
import { drafts } from '@/state/drafts';
import { sendMessage } from '@/state/outbox';
import { size, space, useLayout } from '@/theme';
import { MentionPicker } from './MentionPicker';
import { QuoteBar } from './QuoteBar';
import { useAnnounceTyping } from './typing';
import { EMPTY_DRAFT, useMessageEditor } from './useMessageEditor';

/** A browser's field starts two lines high, and on a phone this prop would cap it at one. */
const ONE_LINE_AT_FIRST = Platform.select({ web: { rows: 1 } });
/** About how many letters fit on a phone's one line. A longer placeholder would make the empty field grow. */
const LONGEST_PHONE_PLACEHOLDER = 20;

interface Props {
  channel: Channel;
  parentId: string | null;
  quoted?: Message;
  onClearQuote: () => void;
  onSent?: () => void;
}

export function Composer({ channel, parentId, quoted, onClearQuote, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useLayout() !== 'phone';
  const field = useRef<TextInput>(null);
  const draftId = parentId ?? channel.id;
  const draft = useMessageEditor(field, drafts.useRecords.getState()[draftId] ?? EMPTY_DRAFT, (next) =>
    next.text ? drafts.put(draftId, { ...next, channelId: channel.id }) : drafts.remove(draftId),
  );
  const uploads = useUploads(channel.id, draftId);
  const announceTyping = useAnnounceTyping(channel.id, parentId);
  const { text, mentionHints, suggestions, active } = draft;
  const isTooLong = countCodePoints(text) > limits.messageText;
  const hasContent = text.trim() !== '' || uploads.attachmentIds.length > 0;
  const canSend = hasContent && uploads.settled && !isTooLong;

  useLayoutEffect(() => {
    if (field.current) fitToText(field.current);
  }, [text]);
  useEffect(() => {
    if (quoted) field.current?.focus();
  }, [quoted]);

  function send(): void {
    if (!canSend) return;
    sendMessage({
      channelId: channel.id,
      parentId,
      quotedId: quoted?.id,
      text: text.trimEnd(),
      mentionHints,
      attachmentIds: uploads.attachmentIds,
    });
    draft.clear();
    uploads.clear();
    onClearQuote();
    onSent?.();
  }

  const addressee = t(channel.kind === 'dm' ? 'chat.messageMember' : 'chat.messageChannel', {
    name: channel.name,
  });
  const placeholder = isWide || addressee.length <= LONGEST_PHONE_PLACEHOLDER ? addressee : t('chat.message');
  return (
    <View style={styles.composer}>
      {suggestions.length > 0 && (
        <MentionPicker members={suggestions} active={active} onPick={draft.mention} />
      )}
      <AgentNotices channel={channel} text={text} />
      {quoted && <QuoteBar message={quoted} onRemove={onClearQuote} />}
      <UploadTray uploads={uploads} />
      {isTooLong && (
        <Text role="alert" variant="small" tone="error">
          {t('validation.tooLong', { count: limits.messageText })}
        </Text>
      )}
      <View style={styles.line}>
        <AttachButton uploads={uploads} />
        <View style={styles.field}>
          <Input
            ref={field}
            multiline
            {...ONE_LINE_AT_FIRST}
            aria-label={t('chat.message')}
            placeholder={parentId ? t('chat.replyPlaceholder') : placeholder}
            defaultValue={text}
            invalid={isTooLong}
            onChange={draft.countEdit}
            onChangeText={(next) => {
              draft.setText(next);
              if (next) announceTyping();
            }}
            onSelectionChange={({ nativeEvent }) => draft.setCaret(nativeEvent.selection.end)}
            onKeyPress={(event) =>
              draft.onKeyPress(event, { Enter: isWide ? send : undefined, Escape: quoted && onClearQuote })
            }
            style={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          label={t('chat.send')}
          tone={canSend ? 'accent' : 'secondary'}
          disabled={!canSend}
          onPress={send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexShrink: 1, paddingHorizontal: space.md, paddingBottom: space.sm },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  field: { flex: 1 },
  input: { minHeight: size.touch, maxHeight: 160, paddingVertical: 11, lineHeight: 22 },
});
