import { buffer } from 'node:stream/consumers';
import { limits } from '@aiteam/contract/limits';
import type { ImportChoice, SkillPreview } from '@aiteam/contract/skill-library';
import { toSkillName } from '@aiteam/contract/skills';
import { accessAsManager } from '../agents/policy';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { invalidField } from '../platform/errors';
import type { Upload } from '../platform/http/upload';
import { unique } from '../platform/lists';
import { readBundles, type Bundle } from './format/bundle';
import { describeSkill } from './format/describe';
import { reviseSkill } from './format/document';
import { entriesOf } from './format/files';
import {
  accessAsEditor,
  accessLibrary,
  checkAgentIn,
  lockLibrary,
  mayEdit,
  type LibraryAccess,
} from './policy';
import { addSkills } from './service';
import { findSkill } from './store';
import { isSameContent, nameTaken, saveNewSkill, saveVersion } from './versions';

async function clashOf(ctx: Context, library: LibraryAccess, bundle: Bundle): Promise<SkillPreview['clash']> {
  const namesake = await findSkill(ctx, library.workspaceId, bundle.name);
  if (!namesake) return null;
  if (isSameContent(namesake, bundle)) return 'same';
  return mayEdit(library, namesake) ? 'replaceable' : 'taken';
}

export async function previewUpload(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  { fileName, content }: Upload<unknown>,
): Promise<SkillPreview[]> {
  const library = await accessLibrary(ctx, actor, workspaceId);
  const previews: SkillPreview[] = [];
  for (const bundle of await readBundles(fileName, await buffer(content))) {
    const { name, writtenName, document, files } = bundle;
    previews.push({
      name,
      writtenName,
      clash: await clashOf(ctx, library, bundle),
      ...describeSkill(document, entriesOf(files)),
    });
  }
  return previews;
}

/** The bundle under the first of `name-2`, `name-3`… that is free. */
async function renumber(ctx: Context, library: LibraryAccess, bundle: Bundle): Promise<Bundle> {
  for (let number = 2; ; number++) {
    const suffix = `-${number}`;
    const name = toSkillName(bundle.name.slice(0, limits.skillName - suffix.length) + suffix);
    if (!(await findSkill(ctx, library.workspaceId, name)))
      return { ...bundle, name, document: reviseSkill(bundle.document, { name }) };
  }
}

/** Returns the name that the skill has in the library. */
async function install(
  ctx: Context,
  library: LibraryAccess,
  bundle: Bundle,
  choice?: ImportChoice,
): Promise<string> {
  const provenance = { origin: 'imported' } as const;
  const clash = await clashOf(ctx, library, bundle);
  if (clash === 'same') return bundle.name;
  if (clash && !choice) throw nameTaken(bundle.name);
  if (clash && choice === 'replace') {
    await saveVersion(ctx, library, await accessAsEditor(ctx, library, bundle.name), bundle, provenance);
    return bundle.name;
  }
  const added = clash ? await renumber(ctx, library, bundle) : bundle;
  await saveNewSkill(ctx, library, added.name, added, provenance);
  return added.name;
}

export async function importUpload(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  { fileName, content, fields: { agentId, choices } }: Upload<{ agentId?: string; choices?: ImportChoice[] }>,
): Promise<string[]> {
  const access = await accessLibrary(ctx, actor, workspaceId);
  if (agentId) await checkAgentIn(ctx, access, agentId);
  const bundles = await readBundles(fileName, await buffer(content));
  if (choices && choices.length !== bundles.length)
    throw invalidField('choices', `Give one choice for each of the ${bundles.length} skills`);

  return transact(ctx, async (ctx) => {
    const library = await lockLibrary(ctx, actor, workspaceId);
    const names: string[] = [];
    for (const [index, bundle] of bundles.entries())
      if (choices?.[index] !== 'skip') names.push(await install(ctx, library, bundle, choices?.[index]));
    if (agentId) await addSkills(ctx, actor, agentId, names);
    return unique(names);
  });
}

export async function importForAgent(
  ctx: Context,
  actor: Person,
  agentId: string,
  upload: Upload<unknown>,
): Promise<string[]> {
  const { workspaceId } = await accessAsManager(ctx, actor, agentId);
  return importUpload(ctx, actor, workspaceId, { ...upload, fields: { agentId } });
}
