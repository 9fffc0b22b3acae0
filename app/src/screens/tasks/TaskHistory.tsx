import { taskApi, type TaskEvent } from '@aiteam/contract/tasks';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { refresh, request, usePagedApi } from '@/api';
import { Button } from '@/components/Button';
import { submitForm, TextField, useForm, useLeaveGuard } from '@/components/form';
import { MemberAvatar } from '@/components/MemberAvatar';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { AgentTag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { Sources } from '@/screens/agentFiles/Sources';
import { MessageText } from '@/screens/messages/MessageText';
import { useMember } from '@/state/members';
import { space } from '@/theme';
import { useEventText } from './useEventText';

function CommentForm({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(taskApi.comment.body, { text: '' });
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  useLeaveGuard(isDirty);

  const send = () =>
    submitForm(form, async (body) => {
      await request(taskApi.comment, { params: { id: taskId }, body });
      form.reset();
      void refresh(taskApi.events, { id: taskId });
    });

  return (
    <>
      <TextField
        form={form}
        name="text"
        label={t('tasks.comment')}
        error={errors.root?.message}
        readOnly={isSubmitting}
        multiline
      />
      <Button
        label={t('tasks.addComment')}
        busy={isSubmitting}
        onPress={() => void send()}
        style={styles.send}
      />
    </>
  );
}

function EventRow({ event }: { event: TaskEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sentence = useEventText(event);
  const actor = useMember(event.actorId);
  const comment = event.kind === 'comment' ? event.payload : undefined;
  return (
    <View style={styles.event}>
      <MemberAvatar memberId={event.actorId} size={28} />
      <View style={styles.texts}>
        {comment ? (
          <>
            <View style={styles.author}>
              <Text weight="semibold">{actor?.displayName}</Text>
              {actor?.memberType === 'agent' && <AgentTag />}
            </View>
            <MessageText text={comment.text} />
            {actor?.memberType !== 'person' && (
              <Sources answerId={event.id} place="task" placeId={event.taskId} />
            )}
          </>
        ) : (
          <Text>{sentence}</Text>
        )}
        {comment?.withoutModel && (
          <Text variant="caption" tone="secondary">
            {t('tasks.withoutModel')}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {format.relative(event.createdAt)}
        </Text>
      </View>
    </View>
  );
}

export function TaskHistory({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation();
  const events = usePagedApi(taskApi.events, { params: { id: taskId } });
  return (
    <SectionCard padded title={t('tasks.history')}>
      <CommentForm taskId={taskId} />
      <QueryView query={events}>
        {(items) => items.map((event) => <EventRow key={event.id} event={event} />)}
      </QueryView>
      {events.hasNextPage && (
        <Button
          variant="plain"
          label={t('tasks.showOlder')}
          busy={events.isFetchingNextPage}
          onPress={() => void events.fetchNextPage()}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  send: { alignSelf: 'flex-end' },
  event: { flexDirection: 'row', gap: space.md },
  author: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  texts: { flex: 1, gap: 2 },
});
