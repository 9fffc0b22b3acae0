import { agentFileApi as api } from '@aiteam/contract/agent-files';
import { limits } from '@aiteam/contract/limits';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { giveFile, textOf } from '../testing/agent-files';
import { at, expectRefusal, say } from '../testing/factories';
import { makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';
import { mergeEdits } from './merge';

const server = useServer();

async function editor(name: string, content: string | Uint8Array) {
  const { admin, scout } = await makeAgentTeam(server);
  const file = await giveFile(admin, scout, name, content);
  const save = (text: string, baseVersion = 1) =>
    admin.api(api.edit, { ...at(file), body: { text, baseVersion } });
  return { admin, scout, file, save };
}

test('edits of different lines made at once are both kept', async () => {
  const { admin, file, save } = await editor('list.md', 'a\nb\nc\nd\ne');
  await Promise.all([save('A\nb\nc\nd\ne'), save('a\nb\nc\nd\ne\nf')]);
  expect(await admin.api(api.source, at(file))).toEqual({ text: 'A\nb\nc\nd\ne\nf', version: 3 });
});

test('an edit of a line that has changed is refused, and nothing is lost', async () => {
  const { admin, file, save } = await editor('price.md', 'Price: 10');
  await save('Price: 12');
  await expectRefusal(save('Price: 11'), 'file_changed');
  await expectRefusal(save('Price: 11', 7), 'file_changed');
  expect(await textOf(admin, file)).toBe('Price: 12');
  await save('Price: 11', 2);
  expect((await admin.api(api.source, { ...at(file), query: { version: 2 } })).text).toBe('Price: 12');
});

test('a CSV from Windows is saved so that Excel still reads it', async () => {
  const { admin, file, save } = await editor(
    'prices.csv',
    iconv.encode('name;price\r\nMüller;3 €\r\n', 'win1252'),
  );
  expect((await admin.api(api.source, at(file))).text).toBe('name;price\nMüller;3 €\n');
  const { url } = await save('name;price\nMüller;4 €\n');
  const saved = Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
  expect(saved.toString()).toBe('\ufeffname;price\r\nMüller;4 €\r\n');
});

test('a memory is added to, corrected and cleared with its history, and is no file', async () => {
  const { admin, scout } = await makeAgentTeam(server);
  const remember = (text: string) => admin.api(api.remember, { ...at(scout), body: { text } });
  await Promise.all([remember('We ship on Fridays'), remember('We ship on Fridays')]);
  const memory = await remember('Bo leads design');
  expect(await textOf(admin, memory)).toBe('We ship on Fridays\nWe ship on Fridays\nBo leads design');
  await expectRefusal(remember('x'.repeat(limits.memoryText)), 'text_too_long');
  await expectRefusal(admin.api(api.rename, { ...at(memory), body: { fileName: 'a.md' } }), 'forbidden');
  expect((await admin.api(api.list, at(scout))).items).toEqual([]);

  await admin.api(api.edit, { ...at(memory), body: { text: 'We ship on Mondays', baseVersion: 3 } });
  expect(await textOf(admin, memory)).toBe('We ship on Mondays');
  await admin.api(api.delete, at(memory));
  expect((await admin.api(api.memories, at(scout))).items).toEqual([]);
  await expectRefusal(admin.api(api.versions, at(memory)), 'not_found');
});

test.each(['Sign \uf8ff mail with \uf8ff', '%PDF-1.7 starts our invoices'])(
  'the memory "%s" is text, although it looks like a file without any',
  async (text) => {
    const { admin, scout, general, endedRuns } = await makeAgentTeam(server);
    const memory = await admin.api(api.remember, { ...at(scout), body: { text } });
    await say(admin, general, '@Scout hello');
    expect(await endedRuns()).toMatchObject([{ state: 'answered' }]);
    expect((await admin.api(api.source, at(memory))).text).toBe(text);
  },
);

test('a merge that succeeds holds every line that either side added', () => {
  const edits = fc.array(fc.record({ at: fc.nat(12), removes: fc.boolean() }), {
    minLength: 1,
    maxLength: 3,
  });
  function edited(base: string[], changes: { at: number; removes: boolean }[], mark: string) {
    const lines = [...base];
    changes.forEach(({ at, removes }, index) => lines.splice(at, removes ? 1 : 0, `${mark}${index}`));
    return lines;
  }
  let merges = 0;
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('a', 'b', 'c', ''), { minLength: 12, maxLength: 12 }),
      edits,
      edits,
      (base, one, other) => {
        const [mine, theirs] = [edited(base, one, 'mine'), edited(base, other, 'theirs')];
        const merged = mergeEdits(base.join('\n'), mine.join('\n'), theirs.join('\n'));
        if (merged === null) return;
        merges++;
        expect(merged.split('\n')).toEqual(
          expect.arrayContaining([...mine, ...theirs].filter((line) => line.length > 1)),
        );
      },
    ),
    { seed: 11, numRuns: 500 },
  );
  expect(merges).toBeGreaterThan(50);
});
