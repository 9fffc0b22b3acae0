import type { AgentFile, FileVersion } from '@aiteam/contract/agent-files';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';

/** A file's size, who wrote it and when. */
export function useDetails({ sizeBytes, authorName, updatedAt }: AgentFile | FileVersion): string {
  const { t } = useTranslation();
  const format = useFormat();
  return t('agentFiles.details', {
    size: format.fileSize(sizeBytes),
    author: authorName,
    date: format.relative(updatedAt),
  });
}

/** Who sees a private file, or nothing for a shared one. */
export function useHomeText({ homeId }: AgentFile): string | undefined {
  const { t } = useTranslation();
  const label = useChannelLabel(homeId ?? undefined);
  if (!homeId) return undefined;
  return label?.startsWith('#') ? t('agentFiles.onlyIn', { channel: label }) : t('agentFiles.onlyInDm');
}

export function useTitle(file: AgentFile | undefined): string {
  const { t } = useTranslation();
  return file?.kind === 'memory' ? t('agentFiles.memory') : (file?.fileName ?? t('attachments.file'));
}
