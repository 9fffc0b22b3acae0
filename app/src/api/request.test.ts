import { authApi } from '@aiteam/contract/auth';
import { endpoint } from '@aiteam/contract/endpoint';
import { errorStatus } from '@aiteam/contract/errors';
import { userApi } from '@aiteam/contract/users';
import * as z from 'zod';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/errorText';
import { signIn } from '@/state/account';
import { useSession } from '@/state/session';
import { fakeApi, me } from '@/testing';
import { ApiError, request, upload } from './index';

beforeEach(() => signIn({ token: 'first', user: me }));

test.each(['offline', 'timeout', 'forbidden'])('%s reaches the caller as its code', async (code) => {
  fakeApi.fail(userApi.me, code);
  await expect(request(userApi.me)).rejects.toMatchObject({ code });
  expect(useSession.getState().session).not.toBeNull();
});

test('a refused token signs out', async () => {
  fakeApi.fail(userApi.me, 'unauthenticated');
  await expect(request(userApi.me)).rejects.toThrow(ApiError);
  expect(useSession.getState().session).toBeNull();
});

test('a late refusal of an earlier token, or one from a public route, does not', async () => {
  fakeApi.fail(userApi.me, 'unauthenticated');
  fakeApi.fail(authApi.options, 'unauthenticated');
  const late = request(userApi.me);
  signIn({ token: 'second', user: me });
  await Promise.allSettled([late, request(authApi.options)]);
  expect(useSession.getState().session.token).toBe('second');
});

describe('upload', () => {
  const route = endpoint({
    method: 'POST',
    path: '/files',
    summary: '',
    upload: { fields: z.object({ note: z.string() }), maxBytes: 10 },
  });
  const send = (size) =>
    upload(route, {
      fields: { note: 'hi' },
      file: { uri: 'file:///a', name: 'a', type: 'text/plain', size },
    });
  beforeEach(() => fakeApi.on(route, {}));

  test('refuses a file over the limit without sending it', async () => {
    await expect(send(11)).rejects.toMatchObject({ code: 'too_large' });
    expect(fakeApi.callsTo(route)).toEqual([]);
  });

  test('puts the fields before the file', async () => {
    await send(10);
    expect([...fakeApi.callsTo(route)[0].body.keys()]).toEqual(['note', 'fileName', 'file']);
  });
});

test('every error code has a text, and an unknown one gets the general text', () => {
  expect(Object.keys(errorStatus).filter((code) => !i18n.exists(`errors.${code}`))).toEqual([]);
  expect(errorText(new ApiError('from_a_newer_server'))).toBe('Something went wrong. Try again.');
});
