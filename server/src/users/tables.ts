import type { Language } from '@aiteam/contract/languages';
import type { MemberType } from '@aiteam/contract/members';
import type { ThemeChoice, User } from '@aiteam/contract/users';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

/** What people and agents share. A profile is never deleted, so whatever it wrote keeps its author. */
export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey(),
    type: text().$type<MemberType>().notNull(),
    displayName: text().notNull(),
    nameKey: text().notNull(),
    avatarKey: uuid(),
    roleTitle: text(),
    icon: text(),
  },
  (table) => [index().on(table.nameKey)],
);

export const users = pgTable('users', {
  id: uuid()
    .primaryKey()
    .references(() => profiles.id),
  authProvider: text().$type<User['authProvider']>().notNull(),
  locale: text().$type<Language>().notNull().default('en'),
  theme: text().$type<ThemeChoice>().notNull().default('system'),
  /** Opened the set-up link of a public server. */
  isOwner: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

/** A column that names a person or an agent. */
export const profileId = () => uuid().references(() => profiles.id);
