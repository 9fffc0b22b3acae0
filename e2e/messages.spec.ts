import type { Page } from '@playwright/test';
import { expect, makeWorkspace, say, test } from './support';

const row = (page: Page, text: string) => page.getByTestId('message').filter({ hasText: text });

test('Acceptance 7: search jump', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { id, general } = await makeWorkspace(ada);
  await say(ada, general, 'Here is the Q3 budget');
  for (let count = 1; count <= 80; count++) await say(ada, general, `Later note ${count}`);

  await page.goto(`/app/w/${id}/search`);
  await page.getByRole('searchbox').fill('budget');
  await expect(page.getByTestId('search-match')).toHaveText('budget');
  await page.getByTestId('message-preview').click();

  await expect(page.getByTestId('message-highlighted')).toContainText('Here is the Q3 budget');
  await expect(page.getByTestId('message-highlighted')).toBeInViewport();
});

test('search says that it needs a connection, and recovers', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { id, general } = await makeWorkspace(ada);
  await say(ada, general, '明天讨论预算问题');
  await page.goto(`/app/w/${id}/search`);
  await expect(page.getByText('Type at least 2 characters.')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('预算');
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByTestId('search-match')).toHaveText('预算');
});

test('Markdown makes only safe links, and loads no image', async ({ person }) => {
  const ada = await person('Ada');
  const { page } = ada;
  const { id, general } = await makeWorkspace(ada);
  await say(ada, general, 'See ![chart](https://example.com/chart.png) and [this](tel:123) <b>now</b>');
  await page.goto(`/app/w/${id}/channels/${general.id}`);

  const message = row(page, '<b>now</b>');
  await expect(message.getByRole('link')).toHaveAttribute('href', 'https://example.com/chart.png');
  await expect(message.getByRole('link')).toHaveAttribute('rel', 'noopener noreferrer');
  await expect(message.locator('img')).toHaveCount(0);
});
