import { skillLibraryApi } from '@aiteam/contract/skill-library';
import { at } from './factories';
import type { TestUser } from './host';

export { skillText, zipOf } from '../../../scripts/support/skill-bundles';

export const writeSkill = (user: TestUser, workspace: { id: string }, name: string, more = {}) =>
  user.api(skillLibraryApi.create, {
    ...at(workspace),
    body: { name, description: `Use for ${name}.`, body: 'Do it well.', ...more },
  });

export const importSkills = (
  user: TestUser,
  workspace: { id: string },
  content: string | Uint8Array,
  body: Record<string, string> = {},
) =>
  user.api(skillLibraryApi.import, {
    ...at(workspace),
    body,
    file: new File([content as string], 'upload.zip'),
  });
