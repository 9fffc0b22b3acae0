import { agentApi } from '@aiteam/contract/agents';
import { messageApi } from '@aiteam/contract/messages';
import type { Page } from '@playwright/test';
import { button, channelPath, composer, expect, field, makeTeam, makeWorkspace, test, WIDE } from './support';
import { makeCrowdedWorkspace, STOPS, Tour, TYPED } from './support/tour';

const suggestions = (page: Page) => page.getByRole('group', { name: /mention/ }).getByRole('button');

/** Types through Chromium's own input method, which holds a word open until it is committed. */
async function inputMethod(page: Page) {
  const session = await page.context().newCDPSession(page);
  return {
    async compose(...steps: string[]) {
      for (const text of steps)
        await session.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        });
    },
    commit: (text: string) => session.send('Input.insertText', { text }),
    async press(key: string) {
      await session.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key, windowsVirtualKeyCode: 229 });
      await session.send('Input.dispatchKeyEvent', { type: 'keyUp', key });
    },
  };
}

test('every field of the tour keeps a word that is being composed, through Enter and Escape', async ({
  person,
  server,
}) => {
  test.setTimeout(300_000);
  const admin = await person(TYPED.admin);
  const { page } = admin;
  const tour = new Tour(page, await makeCrowdedWorkspace(server.url, admin));
  const ime = await inputMethod(page);
  let tried = 0;

  for (const [name, stop] of Object.entries(STOPS)) {
    await tour.visit(stop);
    const sheet = page.getByRole('dialog');
    const scope = (await sheet.count()) > 0 ? sheet : page;
    const fields = scope.getByRole('textbox').or(scope.getByRole('searchbox'));
    for (const input of await fields.and(page.locator(':read-write')).all()) {
      const before = await input.inputValue();
      await input.fill('');
      await ime.compose('n', 'ni', 'ni hao');
      await ime.press('Enter');
      await ime.press('Escape');
      await ime.commit('你好');
      await ime.compose('ㅎ', '하', '한');
      await ime.commit('한');
      await expect(input, name).toHaveValue('你好한');
      await input.fill(before);
      tried++;
    }
  }
  expect(tried).toBeGreaterThan(20);
});

test('a mention needs no spaces, and takes a full-width ＠', async ({ person, account }) => {
  const [ada, taro] = [await person('Ada', { viewport: WIDE }), await account('山田太郎')];
  const { page } = ada;
  const { general } = await makeTeam(ada, taro);
  await page.goto(channelPath(general));
  await composer(page).click();
  await page.keyboard.insertText('確認は＠山田');
  await expect(suggestions(page)).toHaveText([new RegExp(taro.name)]);
  await page.keyboard.insertText(`${taro.name.slice(2)}さんへ`);
  await button(page, 'Send').click();

  const mentioned = async () =>
    (await ada.api(messageApi.list, { params: { id: general.id } })).items.flatMap(
      ({ mentions }) => mentions,
    );
  await expect.poll(mentioned).toEqual([taro.id]);
});

test('pickers and template search match across case, accents and width', async ({ person }) => {
  const ada = await person('Ada', { language: 'fr' });
  const { page } = ada;
  const { id, general } = await makeWorkspace(ada);
  for (const name of ['Émilie', '山田花子'])
    await ada.api(agentApi.create, { params: { id }, body: { name } });

  await page.goto(`/app/w/${id}/templates`);
  await page.getByRole('searchbox').fill('ＤＥＶＥＬＯＰＰＥＵＲ');
  await expect(page.getByText('1 modèle', { exact: true })).toBeVisible();
  await expect(page.getByText('Développeur', { exact: true })).toBeVisible();

  await page.goto(`/app/w/${id}/members`);
  await page.getByRole('searchbox').fill('ｅｍｉ');
  await expect(page.getByText('山田花子')).toBeHidden();
  await expect(page.getByText('Émilie')).toBeVisible();

  await page.goto(channelPath(general));
  await field(page, 'Message').fill('@EMI');
  await expect(suggestions(page)).toHaveText([/Émilie/]);
});
