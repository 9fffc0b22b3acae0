import type { BodyOf } from '@aiteam/contract/endpoint';
import type { skillLibraryApi } from '@aiteam/contract/skill-library';
import { mergeEdits } from '../agent-files/merge';
import { AppError } from '../platform/errors';
import { safePath } from './format/files';
import type { StoredSkill } from './store';

export type SkillChanges = Omit<BodyOf<typeof skillLibraryApi.update>, 'baseVersion'>;

/** Changes made to `base`, as changes to `latest`. It refuses any that would undo what was saved in between. */
export function rebaseChanges(changes: SkillChanges, base: StoredSkill, latest: StoredSkill): SkillChanges {
  function refuse(): never {
    const latestVersion = latest.version;
    throw new AppError('skill_changed', `Version ${latestVersion} changed the same part`, { latestVersion });
  }
  function merge(part: 'description' | 'body'): string | undefined {
    const mine = changes[part];
    return mine && (mergeEdits(base.document[part], mine, latest.document[part]) ?? refuse());
  }
  const hashIn = ({ files }: StoredSkill, path: string): string | undefined =>
    files.find((file) => file.path === safePath(path))?.hash;

  if (changes.files?.some(({ path }) => hashIn(base, path) !== hashIn(latest, path))) refuse();
  return { files: changes.files, description: merge('description'), body: merge('body') };
}
