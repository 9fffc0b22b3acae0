import type { Locator, Page } from '@playwright/test';

/** A page, or a part of one such as a dialog. */
type Scope = Page | Locator;

const byName =
  (role: Parameters<Page['getByRole']>[0]) =>
  (scope: Scope, name: string | RegExp): Locator =>
    scope.getByRole(role, { name, exact: true });

export const button = byName('button');
export const field = byName('textbox');
export const heading = byName('heading');
export const menuItem = byName('menuitem');

/** The row of the message that holds this text. */
export const message = (scope: Scope, text: string): Locator =>
  scope.getByTestId('message').filter({ hasText: text });

export const cardsIn = (page: Page, status: string): Locator =>
  page.getByTestId(`column-${status}`).getByTestId('task-card');
