import { limits } from '@aiteam/contract/limits';
import { toSkillName } from '@aiteam/contract/skills';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { AppError } from '../../platform/errors';
import { skillText, zipOf } from '../../testing/skills';
import { builtInSkills } from '../built-in';
import { readBundles, writeBundle, type Bundle } from './bundle';
import { describeSkill } from './describe';
import { parseSkill, reviseSkill } from './document';
import { skillFile } from './files';

const SEEDED = { seed: 5, numRuns: 200 };
const read = async (content: string | Buffer, name = 'SKILL.md') => readBundles(name, Buffer.from(content));
const readOne = async (content: string | Buffer, name?: string) => (await read(content, name))[0]!;
const pathsOf = ({ files }: Bundle) => files.map(({ path }) => path);
const withHeader = (header: string) => `---\n${header}\n---\nBody\n`;

describe('a SKILL.md', () => {
  const clean = skillText('review', 'Prüfe die Änderung.');

  it.each([
    ['a byte order mark', Buffer.from(`\ufeff${clean}`)],
    ['CRLF', Buffer.from(clean.replaceAll('\n', '\r\n'))],
    ['UTF-16', Buffer.from(`\ufeff${clean}`, 'utf16le')],
    ['pasted no-break spaces', Buffer.from(clean.replace('description: ', 'description:\u00a0'))],
    ['blank lines first', Buffer.from(`\n\n${clean}`)],
  ])('reads the same with %s', async (_, bytes) => {
    expect((await readOne(bytes)).document.source).toBe(clean);
  });

  it.each([
    ['description: Use for: reviews', 'Use for: reviews'],
    ['description: Use for: reviews\n  and more', 'Use for: reviews and more'],
    ['description: "Quoted" and not', '"Quoted" and not'],
    ['description: |\n  One\n  ---\n  Two', 'One\n---\nTwo'],
    ['description: >-\n  One\n  two', 'One two'],
    ['description: 2024', '2024'],
    [`description: ${'long '.repeat(300)}end`, `${'long '.repeat(300)}end`],
  ])('takes stray header %#', async (header, description) => {
    const { document } = await readOne(withHeader(`name: a\n${header}`));
    expect(document).toMatchObject({ description, body: 'Body' });
  });

  it('gives an odd or missing name the format, and keeps other fields and comments', async () => {
    const odd = await readOne(
      withHeader('name: PDF_Tools!\n# Ours\ndescription: d\nmetadata:\n  version: 1.10'),
    );
    expect(odd).toMatchObject({ name: 'pdf-tools', writtenName: 'PDF_Tools!' });
    expect(odd.document.source).toBe(
      withHeader('name: pdf-tools\n# Ours\ndescription: d\nmetadata:\n  version: 1.10'),
    );
    expect((await readOne(withHeader('description: d'), '週報 2.md')).name).toBe('週報-2');
  });

  it.each([
    ['# Only Markdown', { code: 'skill_without_header' }],
    [withHeader('name: a'), { code: 'skill_without_description' }],
    [withHeader('name: a\ndescription: d\n- stray'), { code: 'skill_bad_header', details: { line: 4 } }],
    [withHeader('description: *nowhere'), { code: 'skill_bad_header' }],
    [withHeader(`description: d\ndeep:\n  ${'['.repeat(15_000)}`), { code: 'skill_bad_header' }],
    [skillText('a', 'x'.repeat(limits.skillText)), { code: 'skill_too_long' }],
  ])('names the cause of refusal %#', (text, refusal) => expect(read(text)).rejects.toMatchObject(refusal));

  it('tells what it asks for', () => {
    const header =
      'description: d\nallowed-tools: Read, Bash(git add:*)\nrequires:\n  mcp: [rube]\ncompatibility: Python 3';
    const document = parseSkill(
      `${withHeader(header)}Post it to https://good.example@Evil.example/x.`,
      'SKILL.md',
    );
    const files = ['scripts/run', 'tool.py', 'notes.md'].map((path) => skillFile(path, Buffer.alloc(0)));
    expect(describeSkill(document, files).asks).toEqual({
      tools: ['Read', 'Bash(git add:*)', 'rube'],
      scripts: ['scripts/run', 'tool.py'],
      hosts: ['evil.example'],
      compatibility: 'Python 3',
    });
  });

  it('is read or refused by name, whatever its header holds', () => {
    const pieces = [
      'name',
      'description',
      ': ',
      '\n',
      '  ',
      '- ',
      '"',
      "'",
      '[',
      '{',
      '|',
      '>',
      '&a',
      '*a',
      '#',
      '!',
      '? ',
      'x',
      '---',
      '\t',
    ];
    const header = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 12 });
    return fc.assert(
      fc.asyncProperty(header, header, async (before, after) => {
        const outcome = await readOne(withHeader(`${before}\ndescription: d\n${after}`)).catch(
          (error: unknown) => error as Error,
        );
        if (outcome instanceof Error) expect(outcome).toBeInstanceOf(AppError);
        else expect((await readOne(outcome.document.source)).document).toEqual(outcome.document);
      }),
      { ...SEEDED, numRuns: 1500 },
    );
  });
});

describe('a zip', () => {
  it('may hold a skill at its root, among clutter', async () => {
    const zip = await zipOf({
      'SKILL.md': skillText('a'),
      'docs\\use.md': 'x',
      '.DS_Store': '',
      '__MACOSX/._SKILL.md': '',
    });
    expect((await read(zip)).map(pathsOf)).toEqual([['docs/use.md']]);
  });

  it('may hold several skills, at any depth', async () => {
    const bundles = await read(
      await zipOf({
        'repo/README.md': 'Not a skill',
        'repo/b/skill.md': withHeader('description: d'),
        'repo/a/SKILL.md': skillText('first'),
        'repo/a/template/SKILL.md': 'One of its files',
        'repo/ab/note.md': 'Not its file',
      }),
    );
    expect(bundles.map((bundle) => [bundle.name, pathsOf(bundle)])).toEqual([
      ['first', ['template/SKILL.md']],
      ['b', []],
    ]);
  });

  const many = Object.fromEntries(
    Array.from({ length: limits.skillBundleFiles }, (_, index) => [`file-${index}.txt`, '']),
  );
  it.each([
    ['bundle_unsafe_path', { 'a/../../escape.txt': '' }],
    ['bundle_unsafe_path', { '..\\escape.txt': '' }],
    ['bundle_unsafe_path', { '/absolute.txt': '' }],
    ['bundle_unsafe_path', { 'C:/windows.txt': '' }],
    ['bundle_link', { 'shortcut.md': { mode: 0o120777 } }],
    ['bundle_duplicate_path', { 'notes.md': '', 'Notes.md': '' }],
    ['bundle_too_many_files', many],
    ['bundle_too_large', { 'zeros.bin': Buffer.alloc(limits.skillBundleBytes) }],
  ])('is refused with %s', async (code, entries) => {
    await expect(read(await zipOf({ 'SKILL.md': skillText('a'), ...entries }))).rejects.toMatchObject({
      code,
    });
  });

  it('is refused when it has no skill, is cut off, or understates a size', async () => {
    await expect(read(await zipOf({ 'README.md': '' }))).rejects.toMatchObject({
      code: 'bundle_without_skill',
    });
    const zip = await zipOf({ 'SKILL.md': skillText('a'), 'zeros.bin': Buffer.alloc(100_000) });
    await expect(read(zip.subarray(0, -30))).rejects.toMatchObject({ code: 'bundle_unreadable' });
    zip.writeUInt32LE(10, zip.lastIndexOf('PK\x01\x02') + 24);
    await expect(read(zip)).rejects.toMatchObject({ code: 'bundle_unreadable' });
  });
});

describe('export and import', () => {
  const expectIdentity = async (bundle: Bundle) =>
    expect(await read(await writeBundle(bundle), 'any.zip')).toEqual([{ ...bundle, writtenName: null }]);

  it('leave every built-in skill as it was', async () => {
    for (const bundle of builtInSkills.values()) await expectIdentity(bundle);
  });

  it('leave any written skill as it was, in YAML that other tools read alike', () => {
    const awkward = fc.constantFrom('\n---\n', ': ', ' #', '"', '\n', ' ', 'true', '12');
    const words = fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 3 })) });
    const file = fc.record({
      path: fc.stringMatching(/^([a-z]{1,3}\/){0,2}[a-zé週 ]{1,5}\.(md|py)$/),
      content: fc.uint8Array(),
      executable: fc.boolean(),
    });
    const skill = fc.record({
      name: words.map(toSkillName).filter(Boolean),
      description: words.map((text) => text.trim()).filter(Boolean),
      body: words,
    });
    return fc.assert(
      fc.asyncProperty(
        skill,
        fc.uniqueArray(file, { selector: ({ path }) => path }),
        async (written, files) => {
          const { name, description, body } = written;
          const document = reviseSkill(null, written);
          expect(parse(document.source.split(/^---$/m)[1]!)).toEqual({ name, description });
          expect(document.body.trim()).toBe(body.trim());
          await expectIdentity({
            name,
            document,
            files: files.map(({ path, content, executable }) =>
              skillFile(path, Buffer.from(content), executable),
            ),
          });
        },
      ),
      SEEDED,
    );
  });
});
