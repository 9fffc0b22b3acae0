import { agentFileApi } from '@aiteam/contract/agent-files';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi, type ApiError } from '@/api';

/** The whole text of one version, which never changes. */
export function useSource(id: string, version: number): UseQueryResult<string, ApiError> {
  return useApi(agentFileApi.source, {
    params: { id },
    query: { version },
    staleTime: Infinity,
    persist: false,
    select: ({ text }) => text,
  });
}
