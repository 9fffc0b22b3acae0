import { i18n, loadLanguage } from '@/i18n';

test('Russian plurals are right on an engine without Intl.PluralRules', async () => {
  await loadLanguage('ru');
  const replies = [1, 2, 5, 21].map((count) => i18n.t('messages.replies', { lng: 'ru', count }));
  expect(replies).toEqual(['1 ответ', '2 ответа', '5 ответов', '21 ответ']);
});
