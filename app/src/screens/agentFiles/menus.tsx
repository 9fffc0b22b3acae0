import type { AgentFile } from '@aiteam/contract/agent-files';
import type { Agent } from '@aiteam/contract/agents';
import type { GestureResponderEvent } from 'react-native';
import { openSheet } from '@/components/layers';
import { anchorOf, showMenu } from '@/components/menu';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { navigate } from '@/navigation/navigate';
import { pickDocuments } from '@/screens/attachments/pickFiles';
import { deleteFile, downloadFile } from './actions';
import { NewFileSheet, RenameSheet } from './sheets';
import { queueUploads, type Destination } from './uploadQueue';

export function pickAndUpload(destination: Destination): void {
  pickDocuments({ multiple: !destination.fileId }).then(
    (files) => queueUploads(destination, files),
    toast.failure,
  );
}

export function showAddMenu(event: GestureResponderEvent, agent: Agent): void {
  const { t } = i18n;
  showMenu({
    anchor: anchorOf(event),
    items: [
      {
        label: t('agentFiles.upload'),
        icon: 'cloud-upload-outline',
        onPress: () => pickAndUpload({ agentId: agent.id }),
      },
      {
        label: t('agentFiles.newText'),
        icon: 'create-outline',
        onPress: () => openSheet((close) => <NewFileSheet agent={agent} onClose={close} />),
      },
    ],
  });
}

export function showFileMenu(
  event: GestureResponderEvent,
  workspaceId: string,
  file: AgentFile,
  onDeleted?: () => void,
): void {
  const { t } = i18n;
  const { id: fileId, agentId, can } = file;
  const isFile = file.kind === 'file';
  showMenu({
    anchor: anchorOf(event),
    items: [
      can.editText && {
        label: t('common.edit'),
        icon: 'create-outline',
        onPress: () => navigate('EditAgentFile', { workspaceId, fileId }),
      },
      { label: t('attachments.download'), icon: 'download-outline', onPress: () => downloadFile(fileId) },
      can.manage &&
        isFile && {
          label: t('common.rename'),
          icon: 'text-outline',
          onPress: () => openSheet((close) => <RenameSheet file={file} onClose={close} />),
        },
      can.manage &&
        isFile && {
          label: t('agentFiles.replace'),
          icon: 'cloud-upload-outline',
          onPress: () => pickAndUpload({ agentId, fileId }),
        },
      can.manage && {
        label: t(isFile ? 'common.delete' : 'agentFiles.clear'),
        icon: 'trash-outline',
        destructive: true,
        onPress: async () => (await deleteFile(file)) && onDeleted?.(),
      },
    ],
  });
}
