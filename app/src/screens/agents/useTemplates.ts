import type { List } from '@aiteam/contract/fields';
import { Language } from '@aiteam/contract/languages';
import { templateApi, type AgentTemplate } from '@aiteam/contract/templates';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi, type ApiError } from '@/api';

/** The template library, in the language on screen. */
export function useTemplates(): UseQueryResult<List<AgentTemplate>, ApiError> {
  const locale = Language.parse(useTranslation().i18n.language);
  return useApi(templateApi.list, { query: { locale }, staleTime: Infinity, keepPrevious: true });
}
