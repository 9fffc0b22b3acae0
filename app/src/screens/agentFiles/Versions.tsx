import { agentFileApi, type AgentFile, type FileVersion } from '@aiteam/contract/agent-files';
import { useRef, useState, type ReactElement } from 'react';
import { useAction, useApi } from '@/api';
import { Button } from '@/components/Button';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { Segmented } from '@/components/Segmented';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { TextDiff } from '@/components/TextDiff';
import { toast } from '@/components/toast';
import { useTranslation } from '@/i18n/translation';
import { downloadFile, storeFile } from './actions';
import { FilePreview } from './FilePreview';
import { useDetails } from './useFileWords';
import { useSource } from './useSource';

interface Props {
  file: AgentFile;
  shown: FileVersion;
  previous?: FileVersion;
}

function VersionChanges({ fileId, from, to }: { fileId: string; from: number; to: number }): ReactElement {
  const older = useSource(fileId, from);
  const newer = useSource(fileId, to);
  return (
    <QueryView query={older}>
      {(before) => (
        <QueryView query={newer}>{(after) => <TextDiff before={before} after={after} />}</QueryView>
      )}
    </QueryView>
  );
}

function VersionSheet({ file, shown, previous, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const { version } = shown;
  const comparable = shown.isEditable && previous?.isEditable ? previous : undefined;
  const [view, setView] = useState<'changes' | 'text'>('changes');
  const restore = useAction(agentFileApi.restore, {
    onSuccess(restored) {
      storeFile(restored);
      sheet.current?.close(() => toast.success(t('agentFiles.restored', { version })));
    },
  });
  return (
    <Sheet
      ref={sheet}
      title={t('agentFiles.version', { version })}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('attachments.download')}
            onPress={() => void downloadFile(file.id, version)}
          />
          {version !== file.version && (
            <Button
              label={t('agentFiles.restore')}
              busy={restore.isPending || restore.isSuccess}
              onPress={() => restore.mutate({ params: { id: file.id }, body: { version } })}
            />
          )}
        </>
      }
    >
      {comparable && (
        <Segmented
          label={t('agentFiles.version', { version })}
          value={view}
          onChange={setView}
          options={[
            { value: 'changes', label: t('agentFiles.changes') },
            { value: 'text', label: t('agentFiles.text') },
          ]}
        />
      )}
      {comparable && view === 'changes' ? (
        <VersionChanges fileId={file.id} from={comparable.version} to={version} />
      ) : (
        <FilePreview fileId={file.id} shown={shown} />
      )}
    </Sheet>
  );
}

function VersionRow(props: Props): ReactElement {
  const { t } = useTranslation();
  const { version, restoredFrom } = props.shown;
  return (
    <ListRow
      chevron
      title={
        restoredFrom
          ? t('agentFiles.restoredFrom', { version, from: restoredFrom })
          : t('agentFiles.version', { version })
      }
      subtitle={useDetails(props.shown)}
      tag={version === props.file.version && <Tag tone="accent" label={t('agentFiles.current')} />}
      onPress={() => openSheet((close) => <VersionSheet {...props} onClose={close} />)}
    />
  );
}

export function Versions({ file }: { file: AgentFile }): ReactElement {
  const { t } = useTranslation();
  const versions = useApi(agentFileApi.versions, { params: { id: file.id }, persist: false });
  return (
    <QueryView query={versions}>
      {({ items }) => (
        <SectionCard title={t('agentFiles.versions')}>
          {items.map((shown, index) => (
            <VersionRow key={shown.version} file={file} shown={shown} previous={items[index + 1]} />
          ))}
        </SectionCard>
      )}
    </QueryView>
  );
}
