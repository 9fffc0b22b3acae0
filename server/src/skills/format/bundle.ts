import { posix } from 'node:path';
import { limits } from '@aiteam/contract/limits';
import { SKILL_FILE, toSkillName } from '@aiteam/contract/skills';
import { decodeText } from '../../platform/decode-text';
import { AppError } from '../../platform/errors';
import { parseSkill, reviseSkill, textOf, tooLong, type SkillDocument } from './document';
import { checkFiles, isSkillFile, safePath, skillFile, type SkillFile } from './files';
import { isZip, listZip, writeZip, type ZippedFile } from './zip';

const MOST_BYTES_PER_CHARACTER = 4;

/** A skill's folder. */
export interface Bundle {
  name: string;
  document: SkillDocument;
  files: SkillFile[];
}

export interface UploadedBundle extends Bundle {
  /** The name as it was written, where the format needed another. */
  writtenName: string | null;
}

function toBundle(content: Buffer, path: string, fallbackName: string, files: SkillFile[]): UploadedBundle {
  if (content.length > limits.skillText * MOST_BYTES_PER_CHARACTER) throw tooLong(path);
  const document = parseSkill(decodeText(content), path);
  const written = textOf(document.fields.name);
  const name = toSkillName(written) || toSkillName(fallbackName) || 'skill';
  return {
    name,
    document: reviseSkill(document, { name }),
    files,
    writtenName: written && written !== name ? written : null,
  };
}

/** The files of each skill, by its folder. A SKILL.md inside another skill's folder is one of that skill's files. */
function groupBySkill(zipped: ZippedFile[]): { main: ZippedFile; folder: string; files: ZippedFile[] }[] {
  const skills = zipped
    .filter(({ path }) => isSkillFile(posix.basename(path)))
    .map((main) => ({ main, folder: main.path.slice(0, -SKILL_FILE.length) }))
    .sort((a, b) => (a.folder < b.folder ? -1 : 1));
  checkFiles(skills.map(({ main }) => main));
  return skills
    .filter(
      ({ folder }) => !skills.some((outer) => outer.folder !== folder && folder.startsWith(outer.folder)),
    )
    .map(({ main, folder }) => ({
      main,
      folder,
      files: zipped.filter((file) => file !== main && file.path.startsWith(folder)),
    }));
}

/** The skills in a SKILL.md, a .zip or a .skill. Its content decides which it is, whatever its name. */
export async function readBundles(fileName: string, bytes: Buffer): Promise<UploadedBundle[]> {
  const uploadName = posix.parse(fileName).name;
  if (!isZip(bytes)) return [toBundle(bytes, fileName, uploadName, [])];

  const skills = groupBySkill(await listZip(bytes));
  if (skills.length === 0) throw new AppError('bundle_without_skill', `The archive holds no ${SKILL_FILE}`);
  checkFiles(skills.flatMap(({ main, files }) => [main, ...files]));

  const bundles: UploadedBundle[] = [];
  for (const { main, folder, files } of skills) {
    const unpacked: SkillFile[] = [];
    for (const file of files)
      unpacked.push(skillFile(safePath(file.path.slice(folder.length)), await file.read(), file.executable));
    bundles.push(toBundle(await main.read(), main.path, posix.basename(folder) || uploadName, unpacked));
  }
  return bundles;
}

/** Every file of a skill's folder, its SKILL.md first. */
export const folderOf = ({ document, files }: Bundle): SkillFile[] => [
  skillFile(SKILL_FILE, Buffer.from(document.source)),
  ...files,
];

export const writeBundle = (bundle: Bundle): Promise<Buffer> =>
  writeZip(folderOf(bundle).map((file) => ({ ...file, path: `${bundle.name}/${file.path}` })));
