import type { Provider, User } from '@aiteam/contract/users';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { users } from '../users/tables';

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A person is who a provider says they are. An email address can change hands, so it never identifies anyone. */
export const identities = pgTable(
  'identities',
  {
    provider: text().$type<User['authProvider']>().notNull(),
    subject: text().notNull(),
    userId: owner(),
    /** Apple's, kept only to be revoked with the account. It is useless without the operator's key. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    tokenHash: text().notNull().unique(),
    userId: owner(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** A sign-in with a provider, from the press of its button until the app hands the token in. */
export const signInAttempts = pgTable('sign_in_attempts', {
  state: text().primaryKey(),
  provider: text().$type<Provider>().notNull(),
  nonce: text().notNull(),
  codeVerifier: text().notNull(),
  /** Only the app that began the attempt has the secret, so a token caught on its way back is useless. */
  secretHash: text().notNull(),
  callbackUrl: text().notNull(),
  returnUrl: text().notNull(),
  /** These two are what Apple gives beside the token. */
  displayName: text(),
  refreshToken: text(),
  expiresAt: instant().notNull(),
});

export type Attempt = typeof signInAttempts.$inferSelect;

/** A session has one at most, and takes it along when it ends. */
export const deviceLinks = pgTable('device_links', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  codeHash: text().notNull().unique(),
  expiresAt: instant().notNull(),
});

export const setupLinks = pgTable('setup_links', {
  codeHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});
