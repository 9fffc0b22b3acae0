import { buffer } from 'node:stream/consumers';
import { skillLibraryApi } from '@aiteam/contract/skill-library';
import { ZipFile } from 'yazl';
import { at } from './factories';
import type { TestUser } from './server';

export const skillText = (name: string, body = 'Do it well.') =>
  `---\nname: ${name}\ndescription: Use for ${name}.\n---\n\n${body}\n`;

/** A zip with these entries, whose names may be ones that no careful writer would allow. */
export async function zipOf(entries: Record<string, string | Buffer | { mode: number }>) {
  const zip = new ZipFile();
  const names = Object.keys(entries).map((name, index) => ({
    name,
    standIn: String(index).padEnd(Buffer.byteLength(name), '~'),
  }));
  for (const { name, standIn } of names) {
    const entry = entries[name]!;
    if (typeof entry === 'object' && 'mode' in entry) zip.addBuffer(Buffer.from('target'), standIn, entry);
    else zip.addBuffer(Buffer.from(entry), standIn);
  }
  zip.end();
  const bytes = await buffer(zip.outputStream);
  for (const { name, standIn } of names.reverse())
    for (let at = bytes.indexOf(standIn); at >= 0; at = bytes.indexOf(standIn, at + 1)) bytes.write(name, at);
  return bytes;
}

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
