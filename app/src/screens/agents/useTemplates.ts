import type { List } from '@aiteam/contract/fields';
import { templateApi, type AgentTemplate } from '@aiteam/contract/templates';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi, type ApiError } from '@/api';
import { useLocale } from '@/screens/skills/useSkill';

/** The template library, in the language on screen. */
export function useTemplates(): UseQueryResult<List<AgentTemplate>, ApiError> {
  const locale = useLocale();
  return useApi(templateApi.list, { query: { locale }, staleTime: Infinity, keepPrevious: true });
}
