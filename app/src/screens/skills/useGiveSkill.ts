import { skillLibraryApi, type LibrarySkill } from '@aiteam/contract/skill-library';
import { skillApi } from '@aiteam/contract/skills';
import { patchCache, patchItems, refresh, useAction } from '@/api';
import { useWorkspaceId } from '@/state/workspace';

export const isUsedBy = ({ usedBy }: LibrarySkill, agentId: string): boolean =>
  usedBy.some((use) => use.agentId === agentId);

/** Gives an agent a skill of the library, and shows that at once. */
export function useGiveSkill(): (skill: LibrarySkill, agentId: string) => void {
  const id = useWorkspaceId();
  const add = useAction(skillApi.add, {
    onSettled(_answer, _error, { params, body }) {
      void refresh(skillApi.list, params);
      void refresh(skillLibraryApi.list, { id });
      void refresh(skillLibraryApi.get, { id, name: body?.name ?? '' });
    },
  });

  return ({ name, latestVersion, usedBy: before }, agentId) => {
    const usedBy = [...before, { agentId, enabled: true, version: latestVersion }];
    patchItems(skillLibraryApi.list, { id }, (items) =>
      items.map((item) => (item.name === name ? { ...item, usedBy } : item)),
    );
    patchCache(skillLibraryApi.get, { id, name }, (skill) => ({ ...skill, usedBy }));
    add.mutate({ params: { id: agentId }, body: { name, version: latestVersion ?? undefined } });
  };
}
