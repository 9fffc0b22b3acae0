import { limits } from '@aiteam/contract/limits';
import { countCodePoints } from '@aiteam/contract/text';
import { isMap, parseDocument, stringify, type Document } from 'yaml';
import { AppError } from '../../platform/errors';

/** A SKILL.md: YAML between two `---` lines, then Markdown. */
export interface SkillDocument {
  /** The whole file, as it is kept and exported. */
  source: string;
  fields: Record<string, unknown>;
  description: string;
  body: string;
}

const PARTS = /^(\s*---[ \t]*\n)((?:[^\n]*\n)*?)---[ \t]*(?:\n|$)/;
/** A top-level value that is not quoted and not a block. */
const PLAIN_VALUE = /^([\w-]+): +(?![|>][+-]?$|(["']).*\2$)(\S.*)$/gm;
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

// Every value is text, so that `name: 2024` and `version: 1.10` stay as they were written.
const readYaml = (yaml: string): Document =>
  parseDocument(yaml, { schema: 'failsafe', customTags: ['null'], uniqueKeys: false, logLevel: 'error' });

export const textOf = (value: unknown): string =>
  typeof value === 'string' ? value.replace(UNSTORABLE, '').trim() : '';

/** People paste no-break spaces, and write `description: Use for: reviews`, which YAML takes only as a block. */
function repair(yaml: string): string {
  return yaml
    .replaceAll('\u00a0', ' ')
    .replace(PLAIN_VALUE, (line, key: string, _quote, value: string) =>
      readYaml(line).errors.length > 0 ? `${key}: >-\n  ${value}` : line,
    );
}

function badHeader(path: string, line: number): AppError {
  return new AppError('skill_bad_header', `Line ${line} of ${path} is not valid YAML`, { path, line });
}

export function tooLong(path: string): AppError {
  const { skillHeader: header, skillText: limit } = limits;
  const message = `${path} can have ${limit} characters, and its header ${header}`;
  return new AppError('skill_too_long', message, { path, header, limit });
}

function split(text: string, path: string): { header: Document; yaml: string; rest: string } {
  if (countCodePoints(text) > limits.skillText) throw tooLong(path);
  const [whole, opening = '', written = ''] = PARTS.exec(text) ?? [];
  if (!whole) {
    const message = `${path} must start with a name and a description between two --- lines`;
    throw new AppError('skill_without_header', message, { path });
  }
  if (countCodePoints(written) > limits.skillHeader) throw tooLong(path);

  const [error] = readYaml(written).errors;
  const yaml = error ? repair(written) : written;
  const header = readYaml(yaml);
  if (header.errors.length > 0)
    throw badHeader(path, opening.split('\n').length - 1 + (error?.linePos?.[0].line ?? 1));
  return { header, yaml, rest: text.slice(whole.length) };
}

/** Some faults show only when a header is used, such as an alias that names nothing or expands without end. */
function usingHeader<T>(path: string, use: () => T): T {
  try {
    return use();
  } catch {
    throw badHeader(path, 2);
  }
}

/** `path` names the file in a refusal. */
export function parseSkill(text: string, path: string): SkillDocument {
  const { header, yaml, rest } = split(text.replace(UNSTORABLE, '').replace(/\r\n?/g, '\n'), path);
  const fields = isMap(header.contents)
    ? usingHeader(path, () => header.toJS() as SkillDocument['fields'])
    : {};
  const description = textOf(fields.description);
  if (!description) throw new AppError('skill_without_description', `${path} has no description`, { path });
  return {
    source: `---\n${yaml}---\n${rest}`,
    fields,
    description,
    body: rest.replace(/^\s*\n/, '').trimEnd(),
  };
}

/** Changes some of a SKILL.md, or with null starts one. Other fields and comments stay. */
export function reviseSkill(
  before: SkillDocument | null,
  { name, description, body }: { name?: string; description?: string; body?: string },
): SkillDocument {
  const path = 'SKILL.md';
  const { header, yaml, rest } = split(before?.source ?? '---\n---\n', path);
  const changed = Object.entries({ name, description }).filter(
    ([key, value]) => value !== undefined && value !== before?.fields[key],
  );
  // Of a repeated key the last counts, and `set` would change the first.
  if (isMap(header.contents))
    header.contents.items = [
      ...new Map(header.contents.items.map((pair) => [String(pair.key), pair])).values(),
    ];
  // Written as standard YAML, which quotes a name such as 2024 for the tools that would read a number.
  for (const [key, value] of changed) header.set(key, readYaml(stringify({ value })).get('value', true));

  const newYaml = changed.length > 0 ? usingHeader(path, () => header.toString({ lineWidth: 0 })) : yaml;
  const newRest = body === undefined || body === before?.body ? rest : `\n${body}\n`;
  return parseSkill(`---\n${newYaml}---\n${newRest}`, path);
}
