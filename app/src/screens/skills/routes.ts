import { defineRoutes, type InWorkspace } from '@/navigation/types';

/** `agentId` is the agent that skills are being chosen for. */
type ForAgent = InWorkspace & { agentId?: string };

declare module '@/navigation/types' {
  interface RouteParams {
    Skills: ForAgent;
    Skill: ForAgent & { name: string };
    /** Edits the skill `name`, or starts a new one, which may be a copy. */
    SkillEditor: ForAgent & { name?: string; copyOf?: string };
  }
}

export const skillsRoutes = defineRoutes({
  Skills: { path: 'w/:workspaceId/skills', load: () => import('./LibraryScreen') },
  Skill: { path: 'w/:workspaceId/skills/:name', load: () => import('./SkillScreen') },
  SkillEditor: { path: 'w/:workspaceId/skill-editor', load: () => import('./editor/SkillEditorScreen') },
});
