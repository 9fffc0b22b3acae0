import type { Locator, Page } from '@playwright/test';
import { button, composer, expect, field, message, test, WIDE } from './support';

const MOST_TABS = 80;

/** Presses Tab until the control has the focus, and checks that the focus shows. */
async function tabTo(control: Locator): Promise<void> {
  await control.waitFor();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  const showsFocus = await control.evaluate((element) => {
    const { outlineStyle, outlineWidth } = getComputedStyle(element);
    return element.matches('input, textarea') || (outlineStyle !== 'none' && outlineWidth !== '0px');
  });
  expect(showsFocus, 'The focus shows').toBe(true);
}

async function press(control: Locator): Promise<void> {
  await tabTo(control);
  await control.page().keyboard.press('Enter');
}

async function type(input: Locator, text: string): Promise<void> {
  await tabTo(input);
  await input.page().keyboard.type(text);
}

const sheet = (page: Page): Locator => page.getByRole('dialog');

test('the main job is done from the keyboard alone', async ({ person }) => {
  const { page } = await person('Ada', { viewport: WIDE });
  const { keyboard } = page;
  await page.goto('/app');

  await test.step('create a workspace', async () => {
    await press(button(page, 'Create a workspace'));
    await expect(field(page, 'Workspace name')).toBeFocused();
    await keyboard.type('Design\n');
    await expect(sheet(page)).toHaveCount(0);
  });

  await test.step('a sheet takes the focus and keeps it, and Escape gives it back', async () => {
    const opener = button(page, 'Create a channel');
    await press(opener);
    for (let tabs = 0; tabs < 8; tabs++) {
      await expect(sheet(page).locator(':focus')).toHaveCount(1);
      await keyboard.press('Tab');
    }
    await keyboard.press('Escape');
    await expect(sheet(page)).toHaveCount(0);
    await expect(opener).toBeFocused();
  });

  await test.step('send a message, and make a task of it', async () => {
    await press(button(page, 'general').first());
    await type(composer(page), 'Write the notes\n');
    const actions = button(message(page, 'Write the notes'), 'Message actions');
    await press(actions);
    await tabTo(page.getByRole('menuitem').first());
    await keyboard.press('Escape');
    await expect(actions).toBeFocused();
    await keyboard.press('Enter');
    await press(page.getByRole('menuitem', { name: 'Create task' }));
    await press(button(page, 'Create'));
    await expect(sheet(page)).toHaveCount(0);
  });

  await test.step('move the task without dragging', async () => {
    await press(page.getByTestId('nav-Tasks'));
    await press(page.getByTestId('task-card'));
    await press(button(page, 'Move to In Review'));
    await expect(page.getByTestId('task-state')).toContainText('In Review');
  });

  await test.step('add an agent, and mention it', async () => {
    await press(page.getByTestId('nav-Agents'));
    await press(button(page, 'Add agent').first());
    await press(page.getByRole('button', { name: 'Research Analyst' }));
    await tabTo(field(page, 'Name'));
    await keyboard.press('ControlOrMeta+A');
    await keyboard.type('Scout');
    await press(button(page, 'Create agent'));
    await expect(sheet(page)).toHaveCount(0);
    await press(button(page, 'general').first());
    await type(composer(page), '@Sc\nhello\n');
    await expect(message(page, '@Scout hello')).toContainText('Scout answered');
  });
});
