import { memberApi } from '@aiteam/contract/members';
import { taskApi } from '@aiteam/contract/tasks';
import { workspaceApi } from '@aiteam/contract/workspaces';
import type { Page } from '@playwright/test';
import {
  button,
  channelPath,
  choose,
  composer,
  expect,
  makeTeam,
  makeWorkspace,
  say,
  test,
  WIDE,
} from './support';

const SECRETS = ['Secret message', 'Secret task', 'Secret draft', 'Secret reply'];
const OWN = 'My own draft';

async function stored(page: Page): Promise<string[]> {
  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  return [...SECRETS, OWN].filter((text) => storage.includes(text));
}

for (const how of ['its member is removed while watching', 'it is deleted while the app is closed']) {
  test(`a workspace leaves the device when ${how}`, async ({ person, account }) => {
    const [ada, ben] = [await account('Ada'), await person('Ben', { viewport: WIDE })];
    const { page } = ben;
    const [workspace, own] = [await makeTeam(ada, ben), await makeWorkspace(ben, 'Own')];
    const params = { id: workspace.id };
    await say(ada, workspace.general, 'Secret message');
    await ada.api(taskApi.create, { params, body: { title: 'Secret task' } });

    await page.goto(channelPath(own.general));
    await composer(page).fill(OWN);
    await page.goto(channelPath(workspace.general));
    await composer(page).fill('Secret draft');
    await choose(page, 'Secret message', 'Reply in thread');
    await page.getByPlaceholder('Reply').fill('Secret reply');
    await page.getByTestId('nav-Tasks').click();
    await button(page, /^Secret task/).click();
    await expect.poll(() => stored(page)).toEqual([...SECRETS, OWN]);

    if (how.includes('removed')) {
      await ada.api(memberApi.remove, { params: { ...params, memberId: ben.id } });
    } else {
      await page.goto('about:blank');
      await ada.api(workspaceApi.delete, { params, query: { name: workspace.name } });
      await page.goto(channelPath(own.general));
    }
    await expect.poll(() => stored(page)).toEqual([OWN]);
  });
}
