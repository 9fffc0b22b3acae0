import { agentFileApi, type AgentFile } from '@aiteam/contract/agent-files';
import { limits } from '@aiteam/contract/limits';
import { countCodePoints } from '@aiteam/contract/text';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { hasCode, request, useApi } from '@/api';
import { Button } from '@/components/Button';
import { useLeaveGuard } from '@/components/form';
import { openSheet } from '@/components/layers';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/toast';
import { useDefaultText } from '@/components/useDefaultText';
import { errorText } from '@/i18n/errorText';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { goBack } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { makeStyles, space } from '@/theme';
import { storeFile } from './actions';
import { ConflictSheet } from './ConflictSheet';
import { useTitle } from './useFileWords';

interface Opened {
  text: string;
  version: number;
}

function Editor({ file, opened }: { file: AgentFile; opened: Opened }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const params = { id: file.id };
  const [text, setText] = useState(opened.text);
  const defaultText = useDefaultText(text);
  const limit = file.kind === 'memory' ? limits.memoryText : limits.editableText;
  const length = countCodePoints(text);

  const save = useMutation({
    async mutationFn(baseVersion: number): Promise<boolean> {
      try {
        const { version } = storeFile(
          await request(agentFileApi.edit, { params, body: { text, baseVersion } }),
        );
        toast.success(t(version > baseVersion + 1 ? 'agentFiles.merged' : 'agentFiles.saved'));
        return true;
      } catch (error) {
        if (!hasCode(error, 'file_changed')) throw error;
        const theirs = await request(agentFileApi.source, { params });
        const keepMine = (): void => save.mutate(theirs.version);
        openSheet((close) => (
          <ConflictSheet theirs={theirs.text} mine={text} onKeepMine={keepMine} onClose={close} />
        ));
        return false;
      }
    },
  });
  const isSaved = save.data === true;
  useLeaveGuard(text !== opened.text && !isSaved);
  useEffect(() => (isSaved ? goBack() : undefined), [isSaved]);

  function problem(): ReactElement | undefined {
    if (length > limit)
      return (
        <Notice
          tone="error"
          text={t('agentFiles.tooLong', { length: format.number(length), limit: format.number(limit) })}
        />
      );
    if (save.error) return <Notice tone="error" text={errorText(save.error)} />;
    if (file.version > opened.version && !save.isPending && !isSaved)
      return <Notice text={t('agentFiles.changedMeanwhile', { name: file.authorName })} />;
    return undefined;
  }
  const notice = problem();

  return (
    <Screen
      width="column"
      title={useTitle(file)}
      actions={
        <Button
          variant="plain"
          label={t('common.save')}
          busy={save.isPending}
          disabled={text === opened.text || length > limit}
          onPress={() => save.mutate(opened.version)}
        />
      }
    >
      {notice && <View style={styles.notice}>{notice}</View>}
      <TextInput
        multiline
        aria-label={t('agentFiles.text')}
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={save.isPending}
        defaultValue={defaultText}
        onChangeText={setText}
        style={styles.input}
      />
    </Screen>
  );
}

export default function EditFileScreen({ fileId }: RouteParams['EditAgentFile']): ReactElement {
  const params = { id: fileId };
  const file = useApi(agentFileApi.get, { params, persist: false });
  const source = useApi(agentFileApi.source, { params, staleTime: 0, persist: false });
  const title = useTitle(file.data);
  // Taken once, so that nothing which arrives later, not even the file's deletion, replaces what is typed.
  const [opened, setOpened] = useState<Opened & { fileId: string }>();
  if (opened?.fileId !== fileId && source.isSuccess && source.isFetchedAfterMount)
    setOpened({ ...source.data, fileId });

  if (file.data && opened?.fileId === fileId) return <Editor key={fileId} file={file.data} opened={opened} />;
  return (
    <Screen width="column" title={title}>
      <QueryView query={{ ...(file.error ? file : source), data: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, monoFace }) => ({
  notice: { padding: space.md, paddingBottom: 0 },
  // Safari on a phone zooms the page in on a field whose text is under 16 px.
  input: {
    flex: 1,
    padding: space.lg,
    fontFamily: monoFace,
    fontSize: 16,
    lineHeight: 24,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
