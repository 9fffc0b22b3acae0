import type { Skill } from '@aiteam/contract/skill-library';
import { useRef, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { openSheet } from '@/components/layers';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useTranslation } from '@/i18n/translation';
import { MessageText } from '@/screens/messages/MessageText';
import { useWorkspaceId } from '@/state/workspace';
import { useTheme } from '@/theme';
import { EditFileSheet } from './EditFileSheet';
import { saveSkillFile, useSkillFile } from './useSkillFile';

function FileText({ path, text }: { path: string; text: string | null }): ReactElement {
  const { t } = useTranslation();
  const { monoFace } = useTheme();
  if (text === null) return <Notice text={t('skills.files.notText')} />;
  if (/\.md$/i.test(path)) return <MessageText text={text} />;
  return (
    <Text selectable variant="small" style={{ fontFamily: monoFace }}>
      {text}
    </Text>
  );
}

interface Props {
  skill: Skill;
  path: string;
  editable: boolean;
  onClose: () => void;
}

export function FileSheet({ skill, path, editable, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const sheet = useRef<SheetHandle>(null);
  const file = useSkillFile(skill, path);
  const wholeText = file.data?.isCut === false ? file.data.text : null;

  // Earlier versions keep the file, so removing it needs no question.
  const remove = (): void =>
    void saveSkillFile(workspaceId, skill, { path, text: null }).catch((error: unknown) =>
      toast.failure(error),
    );
  const edit = (text: string): void =>
    openSheet((close) => <EditFileSheet skill={skill} file={{ path, text }} onClose={close} />);

  return (
    <Sheet
      ref={sheet}
      title={path}
      onClose={onClose}
      footer={
        editable && (
          <>
            <Button
              variant="secondary"
              label={t('common.remove')}
              onPress={() => sheet.current?.close(remove)}
            />
            {wholeText !== null && (
              <Button label={t('common.edit')} onPress={() => sheet.current?.close(() => edit(wholeText))} />
            )}
          </>
        )
      }
    >
      <QueryView query={file}>
        {({ text, isCut }) => (
          <>
            {isCut && <Notice text={t('skills.files.cut')} />}
            <FileText path={path} text={text} />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
