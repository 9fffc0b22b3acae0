import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { parse } from 'yaml';
import { assetDirs } from '../platform/paths';
import { listTemplates } from './templates';

const skillsDir = join(assetDirs.catalog, 'skills');
const skillNames = readdirSync(skillsDir).sort();

it('has templates that use every skill, and only skills that exist', () => {
  expect([...new Set(listTemplates('en').flatMap(({ skills }) => skills))].sort()).toEqual(skillNames);
});

it('has at least 12 templates and 24 skills', () => {
  expect(listTemplates('en').length).toBeGreaterThanOrEqual(12);
  expect(skillNames.length).toBeGreaterThanOrEqual(24);
});

it('has words for every template and skill', () => {
  expect(JSON.stringify(listTemplates('en'))).not.toMatch(/"(templates|skills)\.[\w-]+\./);
});

it.each(skillNames)('holds %s in the Agent Skills format, with steps, checks and an output format', (name) => {
  const [, frontmatter, body] = readFileSync(join(skillsDir, name, 'SKILL.md'), 'utf8').split(/^---$/m);
  expect(parse(frontmatter!)).toMatchObject({ name, description: expect.stringMatching(/^.{1,1024}$/s) });
  expect(body).toMatch(/^## Steps\n\n1\. .*^## Before delivering$.*^## Output$/ms);
});
