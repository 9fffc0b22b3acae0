import type { ResponseOf } from '@aiteam/contract/endpoint';
import { skillLibraryApi, type Skill } from '@aiteam/contract/skill-library';
import type { UseQueryResult } from '@tanstack/react-query';
import { request, useApi, type ApiError } from '@/api';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { useWorkspaceId } from '@/state/workspace';
import { rememberSkill } from '../useSkill';

export function useSkillFile(
  { name, version, files }: Skill,
  path: string,
): UseQueryResult<ResponseOf<typeof skillLibraryApi.file>, ApiError> {
  return useApi(skillLibraryApi.file, {
    params: { id: useWorkspaceId(), name },
    query: { path, version: version ?? undefined },
    enabled: files.some((file) => file.path === path),
    // A deleted skill's name and version numbers can be used again.
    staleTime: 0,
    persist: false,
  });
}

/** Writes a bundled file, or with null removes it, as a new version of the skill. */
export async function saveSkillFile(
  workspaceId: string,
  { name, version }: Skill,
  file: { path: string; text: string | null },
): Promise<void> {
  const body = { baseVersion: version ?? 1, files: [file] };
  const saved = await request(skillLibraryApi.update, { params: { id: workspaceId, name }, body });
  rememberSkill(workspaceId, saved);
  toast.success(i18n.t('skills.versions.saved', { version: saved.version }));
}
