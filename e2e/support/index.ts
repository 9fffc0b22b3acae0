export { expect } from '@playwright/test';
export { channelPath, choose, composer, makeTeam, post, send } from './chat';
export { contactSheet } from './contact-sheet';
export { test } from './fixtures';
export { button, cardsIn, field, heading, menuItem, message } from './locators';
export {
  addScout,
  admit,
  makeWorkspace,
  say,
  signInLocally,
  uniqueName,
  type Account,
  type Person,
} from './people';
export { PHONE, WIDE } from './viewports';
export { wheelTo } from './wheel';
