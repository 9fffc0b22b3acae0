import { nearestLanguage } from './deviceLanguage';
import { formatFor } from './format';

const format = formatFor('en');
const now = new Date(2027, 2, 10, 12);

test.each([
  ['2027-03-09', 'Yesterday'],
  ['2027-03-10', 'Today'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-01', 'Mar 1'],
  ['2026-12-31', 'Dec 31, 2026'],
])('the day %s reads %s', (day, text) => expect(format.day(day, now)).toBe(text));

test.each([
  [-3, 'Just now'],
  [59, '59 min ago'],
  [60, '1 hour ago'],
  [2880, '2 days ago'],
  [11_520, 'Mar 2'],
])('%i minutes back reads %s', (minutes, text) =>
  expect(format.relative(new Date(now.getTime() - minutes * 60_000), now)).toBe(text),
);

test('sizes, lists and the order of names', () => {
  expect([0, 1536, 104_857_600].map(format.fileSize)).toEqual(['0 B', '1.5 KB', '100 MB']);
  expect([['A'], ['A', 'B', 'C']].map(format.list)).toEqual(['A', 'A, B and C']);
  expect(['Zoe', 'bot 10', 'Émile', 'Bot 9'].sort(format.compareNames)).toEqual([
    'Bot 9',
    'bot 10',
    'Émile',
    'Zoe',
  ]);
});

test.each([
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['pt-PT', 'pt-BR'],
  ['de-AT', 'de'],
  ['sv-SE', undefined],
])('a device set to %s gets %s', (tag, language) => expect(nearestLanguage(tag)).toBe(language));
