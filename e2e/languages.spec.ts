import { Language, languageNames } from '@aiteam/contract/languages';
import { taskApi } from '@aiteam/contract/tasks';
import { userApi } from '@aiteam/contract/users';
import type { Page } from '@playwright/test';
import {
  button,
  channelPath,
  composer,
  expect,
  field,
  heading,
  makeWorkspace,
  message,
  say,
  test,
  uniqueName,
} from './support';
import { signedInStorage } from './support/people';

async function pick(page: Page, language: Language) {
  await page.getByTestId('settings-language').click();
  await page.getByRole('radio', { name: languageNames[language] }).click();
}

test('acceptance 11: language change', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  await page.goto(`/app/w/${(await makeWorkspace(ada)).id}/settings`);
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();

  await expect(page.getByRole('heading', { name: '設定', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'サインアウト' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  await page.getByTestId('nav-Agents').click();
  await page.getByRole('button', { name: 'エージェントを追加' }).first().click();
  await expect(page.getByText('調査アナリスト')).toBeVisible();
});

for (const [locale, language, word] of [
  ['zh-TW', 'zh-Hant', '使用 Google 繼續'],
  ['zh-HK', 'zh-Hant', '使用 Google 繼續'],
  ['zh-CN', 'zh-Hans', '使用 Google 继续'],
  ['pt-PT', 'pt-BR', 'Continuar com Google'],
  ['sv-SE', 'en', 'Continue with Google'],
]) {
  test.describe(() => {
    test.use({ locale });
    test(`a device in ${locale} starts in ${language}, and fetches no other language`, async ({ page }) => {
      const scripts: Promise<string>[] = [];
      page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text()));
      await page.goto('/app');
      await expect(button(page, word)).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      const languageFiles = (await Promise.all(scripts)).filter((code) => /\btagline"?:/.test(code));
      expect(languageFiles).toHaveLength(1);
    });
  });
}

test('the sign-in screen offers each language in itself, and a new account keeps the choice', async ({
  page,
}) => {
  await page.goto('/app');
  await button(page, /English|Language/).click();
  await expect(page.getByRole('radio')).toContainText(Object.values(languageNames));
  await page.getByRole('radio', { name: 'Русский' }).click();
  await button(page, 'Продолжить с Google').click();
  await field(page, 'Ваше имя').fill(uniqueName('Вера'));
  const signedUp = page.waitForResponse('**/auth/local');
  await button(page, 'Продолжить').click();
  expect((await (await signedUp).json()).user.locale).toBe('ru');
  await expect(heading(page, 'Пространства')).toBeVisible();
});

test('a switch made offline applies at once, then reaches another device, which keeps its draft and place', async ({
  person,
  page: other,
  server,
}) => {
  const ada = await person('Ada');
  const workspace = await makeWorkspace(ada);
  for (let index = 0; index < 40; index++) await say(ada, workspace.general, `Note ${index}.`);
  await other.context().setStorageState(signedInStorage(server.url, ada));
  await other.goto(channelPath(workspace.general));
  await composer(other).fill('Half a thought');
  await message(other, 'Note 39.').hover();
  await other.mouse.wheel(0, -400);
  await expect(message(other, 'Note 39.')).not.toBeInViewport();
  await expect(message(other, 'Note 15.')).toBeInViewport();

  const { page } = ada;
  const fetched = Language.options.map((language) => page.waitForResponse(`**/${language}-*.js`));
  await page.goto(`/app/w/${workspace.id}/tasks`);
  await page.getByTestId('nav-Settings').click();
  await expect(page.getByTestId('settings-language')).toBeVisible();
  for (const response of fetched) await (await response).finished();
  await page.context().setOffline(true);
  await pick(page, 'de');
  await expect(heading(page, 'Einstellungen')).toBeVisible();
  await expect(page).toHaveTitle('Einstellungen · AI Team');
  await expect(page.getByText('Noch keine Aufgaben'), 'The tab underneath').toBeAttached();
  await pick(page, 'ko');
  await expect(heading(page, '설정')).toBeVisible();
  expect((await ada.api(userApi.me)).locale).toBe('en');

  await page.context().setOffline(false);
  await expect(field(other, '메시지')).toHaveValue('Half a thought');
  await expect(other.locator('html')).toHaveAttribute('lang', 'ko');
  await expect(message(other, 'Note 15.')).toBeInViewport();
  await expect(message(other, 'Note 39.')).not.toBeInViewport();
});

for (const { locale, language, dueDay, firstWeekday, date, time, credits } of [
  {
    locale: 'en-US',
    language: 'en',
    dueDay: 'Due day',
    firstWeekday: 'Sun',
    date: 'Sep 30, 2024',
    time: /\d:\d\d\s[AP]M/,
    credits: /\d,000/,
  },
  {
    locale: 'en-GB',
    language: 'en',
    dueDay: 'Due day',
    firstWeekday: 'Mon',
    date: '30 Sept 2024',
    time: /\d:\d\d(?!\s[AP]M)/i,
    credits: /\d,000/,
  },
  {
    locale: 'en-US',
    language: 'de',
    dueDay: 'Fällig am',
    firstWeekday: 'Mo',
    date: '30. Sept. 2024',
    time: /\d:\d\d(?!\s[AP]M)/,
    credits: /\d\.000/,
  },
  {
    locale: 'ja-JP',
    language: 'ja',
    dueDay: '期日',
    firstWeekday: '日',
    date: '2024年9月30日',
    time: /(?<!午.)\d:\d\d/,
    credits: /\d,000/,
  },
] as const) {
  test(`${language} on a device in ${locale} has its own dates, clock, week and numbers`, async ({
    person,
  }) => {
    const ada = await person('Ada', { locale, language });
    const { page } = ada;
    const { id, general } = await makeWorkspace(ada);
    const task = await ada.api(taskApi.create, {
      params: { id },
      body: { title: 'Report', dueAt: '2024-09-30' },
    });
    await say(ada, general, 'Hello');

    await page.goto(`/app/w/${id}/tasks/${task.id}`);
    await button(page, `${dueDay}: ${date}`).click();
    await expect(page.getByTestId('weekdays')).toHaveText(new RegExp(`^${firstWeekday}`));
    await page.goto(channelPath(general));
    await expect(message(page, 'Hello')).toContainText(time);
    await page.goto(`/app/w/${id}/credits`);
    await expect(page.getByRole('main')).toContainText(credits);
  });
}
