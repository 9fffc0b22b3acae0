import { makeSampleWorkspace, SAMPLE } from '../scripts/support/sample-workspace';
import { button, channelPath, expect, test } from './support';

test('the sample workspace opens at its link, with an answer that the agent drew from its file', async ({
  page,
  server,
}) => {
  const { workspaceId, channelId } = await makeSampleWorkspace(server.url);
  await page.goto(channelPath({ workspaceId, id: channelId }));
  await button(page, 'Continue with Google').click();
  await button(page, SAMPLE.account).click();

  await expect(page.getByText('could not tell what a seat includes')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Source: interviews.md' })).toBeInViewport();
  await expect(page.getByText('No model connected')).toBeInViewport();
  await expect(button(page, 'How to connect a model')).toBeInViewport({ ratio: 0.9 });
  await page.goto(`/app/w/${workspaceId}/tasks`);
  await expect(page.getByText('Choose the launch day')).toBeVisible();
});
