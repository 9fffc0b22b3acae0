import { nearestLanguage } from './deviceLanguage';
import { formatFor } from './format';
import { i18n, loadLanguage } from './index';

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

test.each([
  ['de', ['vor 2 Tagen', '1.234,5', '1,5 KB', 'A, B und C', 'Nutze höchstens 10.000 Zeichen.']],
  ['ru', ['2 дня назад', '1\u00a0234,5', '1,5 КБ', 'A, B и C', 'Максимум 10\u00a0000 символов.']],
  ['ja', ['2日前', '1,234.5', '1.5 KB', 'A、B、C', '10,000文字以内にしてください。']],
] as const)('%s has its own times, numbers, sizes and lists', async (lng, texts) => {
  await loadLanguage(lng);
  const { relative, number, fileSize, list } = formatFor(lng);
  expect([
    relative(new Date(2027, 2, 8), now),
    number(1234.5),
    fileSize(1536),
    list(['A', 'B', 'C']),
    i18n.t('validation.tooLong', { lng, count: 10_000 }),
  ]).toEqual(texts);
});

test('names sort as each language has them', () => {
  expect(['Ñu', 'Nz', 'Oca'].sort(formatFor('es').compareNames)).toEqual(['Nz', 'Ñu', 'Oca']);
  expect(['张', '李', '阿'].sort(formatFor('zh-Hans').compareNames)).toEqual(['阿', '李', '张']);
});
