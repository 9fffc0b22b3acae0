test('Russian plurals are right on an engine without Intl.PluralRules', async () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.resetModules();
    jest.requireActual('@/platform/polyfills');
    const { i18n, loadLanguage } = jest.requireActual('@/i18n');
    await loadLanguage('ru');
    const replies = [1, 2, 5, 21].map((count) => i18n.t('messages.replies', { lng: 'ru', count }));
    expect(replies).toEqual(['1 ответ', '2 ответа', '5 ответов', '21 ответ']);
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
