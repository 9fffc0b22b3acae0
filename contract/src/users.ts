import * as z from 'zod';
import { endpoint } from './endpoint';
import { Id, line, Nothing } from './fields';
import { Language } from './languages';
import { limits } from './limits';
import { pictureUpload } from './pictures';

export const Provider = z.enum(['microsoft', 'google', 'apple']);
export type Provider = z.infer<typeof Provider>;

export const ThemeChoice = z.enum(['light', 'dark', 'system']);
export type ThemeChoice = z.infer<typeof ThemeChoice>;

export const DisplayName = line(limits.displayName);

export const User = z
  .object({
    id: Id,
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    authProvider: z.enum([...Provider.options, 'local']),
    locale: Language,
    theme: ThemeChoice,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof User>;

export const userApi = {
  me: endpoint({ method: 'GET', path: '/me', summary: 'The signed-in person', response: User }),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name, language or theme',
    body: z.object({ displayName: DisplayName, locale: Language, theme: ThemeChoice }).partial(),
    response: User,
  }),
  setPhoto: endpoint({
    method: 'PUT',
    path: '/me/photo',
    summary: 'Change your photo',
    upload: pictureUpload,
    response: User,
  }),
  removePhoto: endpoint({
    method: 'DELETE',
    path: '/me/photo',
    summary: 'Remove your photo',
    response: User,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account, and the workspaces in which you are the only person',
    response: Nothing,
  }),
};
