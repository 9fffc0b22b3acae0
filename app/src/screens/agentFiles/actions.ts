import { agentFileApi, type AgentFile } from '@aiteam/contract/agent-files';
import { hasCode, refresh, request, writeCache } from '@/api';
import { confirm } from '@/components/confirm';
import { FieldError } from '@/components/form';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/errorText';
import { saveFile } from '@/screens/attachments/saveFile';

function refreshShelf(id: string): Promise<unknown> {
  const { list, search, memories } = agentFileApi;
  return Promise.all([list, search, memories].map((route) => refresh(route, { id })));
}

/** Shows a save at once, also while the socket is down. */
export function storeFile(file: AgentFile): AgentFile {
  writeCache(agentFileApi.get, { params: { id: file.id } }, file);
  void refresh(agentFileApi.versions, { id: file.id });
  void refreshShelf(file.agentId);
  return file;
}

export function blameFileName(error: unknown): never {
  throw hasCode(error, 'file_name_taken') ? new FieldError('fileName', errorText(error)) : error;
}

/** Asks for a new link first, since a cached one may have expired. */
export async function downloadFile(id: string, version?: number): Promise<void> {
  try {
    const file = await request(agentFileApi.get, { params: { id } });
    const history =
      version === undefined ? undefined : await request(agentFileApi.versions, { params: { id } });
    await saveFile({ ...file, ...history?.items.find((each) => each.version === version) });
  } catch (error) {
    toast.failure(error);
  }
}

/** Asks, deletes, and says whether the file is gone. */
export async function deleteFile({ id, agentId, kind, fileName: name }: AgentFile): Promise<boolean> {
  const { t } = i18n;
  const isMemory = kind === 'memory';
  const question = isMemory
    ? { title: t('agentFiles.clearTitle'), message: t('agentFiles.clearMessage'), action: t('common.clear') }
    : {
        title: t('agentFiles.deleteTitle', { name }),
        message: t('agentFiles.deleteMessage'),
        action: t('common.delete'),
      };
  if (!(await confirm({ ...question, destructive: true }))) return false;
  try {
    await request(agentFileApi.delete, { params: { id } });
  } catch (error) {
    toast.failure(error);
    return false;
  }
  void refreshShelf(agentId);
  toast.success(isMemory ? t('agentFiles.cleared') : t('agentFiles.deleted', { name }));
  return true;
}
