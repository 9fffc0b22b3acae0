import { Language } from '@aiteam/contract/languages';
import { skillLibraryApi, type Skill } from '@aiteam/contract/skill-library';
import type { UseQueryResult } from '@tanstack/react-query';
import { refresh, useApi, writeCache, type ApiError } from '@/api';
import { i18n } from '@/i18n';
import { useTranslation } from '@/i18n/translation';
import { useWorkspaceId } from '@/state/workspace';

/** The language on screen, in which the server names built-in skills. */
export function useLocale(): Language {
  return Language.parse(useTranslation().language);
}

/** A skill of the workspace's library, at a version or at its latest. */
export function useSkill(name: string | undefined, version?: number): UseQueryResult<Skill, ApiError> {
  return useApi(skillLibraryApi.get, {
    params: { id: useWorkspaceId(), name: name ?? '' },
    query: { locale: useLocale(), version },
    enabled: name !== undefined,
    persist: false,
  });
}

/** Shows a skill that was just saved, without waiting for the server's event. */
export function rememberSkill(workspaceId: string, skill: Skill): void {
  const params = { id: workspaceId, name: skill.name };
  writeCache(skillLibraryApi.get, { params, query: { locale: Language.parse(i18n.language) } }, skill);
  void refresh(skillLibraryApi.versions, params);
  void refresh(skillLibraryApi.list, { id: workspaceId });
}
