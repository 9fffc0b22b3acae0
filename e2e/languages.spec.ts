import { expect, makeWorkspace, test } from './support';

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
