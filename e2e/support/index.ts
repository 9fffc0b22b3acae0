export { expect } from '@playwright/test';
export { channelPath, choose, composer, makeTeam, post, send } from './chat';
export { contactSheet } from './contact-sheet';
export { test } from './fixtures';
export { button, field, heading, message } from './locators';
export { admit, makeWorkspace, say, signInLocally, uniqueName, type Account, type Person } from './people';
export { PHONE, WIDE } from './viewports';
