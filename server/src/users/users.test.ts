import { existsSync } from 'node:fs';
import { authApi } from '@aiteam/contract/auth';
import { memberApi } from '@aiteam/contract/members';
import { messageApi } from '@aiteam/contract/messages';
import { userApi } from '@aiteam/contract/users';
import { workspaceApi } from '@aiteam/contract/workspaces';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { apiClient } from '../../../scripts/support/api-client';
import { filePath } from '../platform/storage';
import { at, expectRefusal, makeTeam, say } from '../testing/factories';
import { useProviderServer } from '../testing/provider-sign-in';

const { server, signIn, mock } = useProviderServer();

async function photo() {
  const image = sharp({ create: { width: 600, height: 400, channels: 3, background: 'red' } });
  return { file: new File([new Uint8Array(await image.png().toBuffer())], 'me.png') };
}
const isStored = (url: string | null) =>
  existsSync(filePath(server.ctx, /[\da-f-]{36}/.exec(url ?? '')?.[0] ?? ''));

it('shows a photo to teammates, keeps it when a bad file follows, and removes it', async () => {
  const { admin, member, workspace } = await makeTeam(server);
  const { avatarUrl } = await member.api(userApi.setPhoto, await photo());
  await expectRefusal(member.api(userApi.setPhoto, { file: new File(['hello'], 'me.png') }), 'not_a_picture');
  const { items } = await admin.api(memberApi.list, at(workspace));
  expect(items).toContainEqual(expect.objectContaining({ memberId: member.id, avatarUrl }));
  expect(isStored(avatarUrl)).toBe(true);

  expect((await member.api(userApi.removePhoto)).avatarUrl).toBeNull();
  await expect.poll(() => isStored(avatarUrl)).toBe(false);
});

it("refuses to delete a team's last admin, and changes nothing", async () => {
  const { admin } = await makeTeam(server);
  await admin.api(workspaceApi.create, { body: { name: 'Alone' } });
  await expectRefusal(admin.api(userApi.delete), 'last_admin');
  expect((await admin.api(workspaceApi.list)).items).toHaveLength(2);
});

it('deletes an account with its sessions, sockets and photo, and keeps what it wrote', async () => {
  const { admin, member, workspace, general } = await makeTeam(server);
  const signInAgain = () => server.anonymous(authApi.signInLocally, { body: { displayName: member.name } });
  await say(member, general, 'Goodbye');
  const { avatarUrl } = await member.api(userApi.setPhoto, await photo());
  const [socket, other] = [await member.connect(), await signInAgain()];

  await member.api(userApi.delete);
  await expectRefusal(member.api(userApi.me), 'unauthenticated');
  await expectRefusal(apiClient(server.url, other.token)(userApi.me), 'unauthenticated');
  await expect.poll(() => socket.raw.connected || isStored(avatarUrl)).toBe(false);
  expect((await admin.api(memberApi.list, at(workspace))).items).toMatchObject([{ memberId: admin.id }]);
  expect((await admin.api(messageApi.list, at(general))).items).toContainEqual(
    expect.objectContaining({ text: 'Goodbye', authorId: member.id }),
  );
  expect((await signInAgain()).user.id).not.toBe(member.id);
});

it("gives up Apple's access with the account", async () => {
  const { api, user } = await signIn('apple');
  const token = mock().exchanges.at(-1)?.answer.refresh_token;
  await api(workspaceApi.create, { body: { name: 'Alone' } });
  await api(userApi.delete);
  await expect
    .poll(() => mock().revocations)
    .toEqual([
      {
        token,
        token_type_hint: 'refresh_token',
        client_id: 'apple-client',
        client_secret: expect.any(String),
      },
    ]);
  expect((await signIn('apple')).user.id).not.toBe(user.id);
});
