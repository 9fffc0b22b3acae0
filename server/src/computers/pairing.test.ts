import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { agentApi } from '@aiteam/contract/agents';
import { computerApi } from '@aiteam/contract/computers';
import { memberApi } from '@aiteam/contract/members';
import { permissionApi } from '@aiteam/contract/permissions';
import { userApi } from '@aiteam/contract/users';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { BUILT_COMMAND } from '../../../scripts/support/paths';
import { MINUTE } from '../platform/clock';
import { expectOnline, giveComputer, linkComputer, newDesktop } from '../testing/computers';
import { at, expectRefusal, makeAgent, makeTeam } from '../testing/factories';
import type { TestUser } from '../testing/host';
import { useServer } from '../testing/server';
import { computers } from './tables';

const server = useServer();
const machine = { name: 'Laptop', system: 'Linux', folder: '/project' } as const;
const answer = (code: string) => server.anonymous(computerApi.pair, { body: { code, ...machine } });

async function linkWithoutConnector(owner: TestUser) {
  const pairing = await owner.api(computerApi.pairingCode);
  const { token } = await answer(pairing.code);
  return { token, ...(await owner.api(computerApi.confirm, at(pairing))) };
}

test('a code works once, and only its owner sees and confirms the machine that answered', async () => {
  const { admin, member } = await makeTeam(server);
  await expectRefusal(server.anonymous(computerApi.pairingCode), 'unauthenticated');
  const pairing = await admin.api(computerApi.pairingCode);
  await expectRefusal(admin.api(computerApi.confirm, at(pairing)), 'not_found');

  const { check, ownerName } = await answer(pairing.code);
  expect(ownerName).toBe(admin.name);
  await expectRefusal(answer(pairing.code), 'wrong_code');
  for (const route of [computerApi.pairing, computerApi.confirm, computerApi.unlink])
    await expectRefusal(member.api(route, at(pairing)), 'not_found');
  expect((await admin.api(computerApi.list)).items).toEqual([]);
  expect(await admin.api(computerApi.pairing, at(pairing))).toEqual({ machine: { ...machine, check } });

  await admin.api(computerApi.confirm, at(pairing));
  expect((await admin.api(computerApi.list)).items).toMatchObject([{ ...machine, online: false }]);
  expect((await member.api(computerApi.list)).items).toEqual([]);
});

test('a code and an unconfirmed answer expire after 10 minutes', async () => {
  const { admin, member } = await makeTeam(server);
  const unused = await admin.api(computerApi.pairingCode);
  const unconfirmed = await member.api(computerApi.pairingCode);
  await answer(unconfirmed.code);
  server.clock.advance(10 * MINUTE + 1);
  await expectRefusal(member.api(computerApi.confirm, at(unconfirmed)), 'not_found');
  await expectRefusal(answer(unused.code), 'wrong_code');
});

test('after 10 wrong codes, even the right one has to wait', async () => {
  server.clock.advance(11 * MINUTE);
  const ada = await server.signIn();
  const { code } = await ada.api(computerApi.pairingCode);
  const guesses = Array.from({ length: 12 }, () =>
    answer(code === '000000' ? '000001' : '000000').catch((error: { code: string }) => error.code),
  );
  expect((await Promise.all(guesses)).filter((refusal) => refusal === 'wrong_code')).toHaveLength(10);
  await expectRefusal(answer(code), 'rate_limited');
  server.clock.advance(11 * MINUTE);
  await linkWithoutConnector(ada);
});

test("a computer's credential is stored hashed, and opens neither the API nor the app's socket", async () => {
  const ada = await server.signIn();
  const { token } = await linkWithoutConnector(ada);
  expect(JSON.stringify(await server.ctx.db.select().from(computers))).not.toContain(token);
  const impostor = server.as({ ...ada, token });
  await expectRefusal(impostor.api(computerApi.list), 'unauthenticated');
  await expect(impostor.connect()).rejects.toThrow('unauthenticated');
});

test('only the owner of both attaches a computer and turns it on, though an admin may take it away', async () => {
  const { admin, member, outsider, workspace } = await makeTeam(server);
  const agent = await makeAgent(member, workspace);
  const [admins, members] = [await linkWithoutConnector(admin), await linkWithoutConnector(member)];
  const change = (user: TestUser, body: object) => user.api(agentApi.update, { ...at(agent), body });

  await expectRefusal(change(admin, { computerId: admins.id }), 'forbidden');
  await expectRefusal(change(admin, { computerId: members.id }), 'forbidden');
  await expectRefusal(change(member, { computerId: admins.id }), 'not_found');
  await change(member, { computerId: members.id });
  await expectRefusal(change(admin, { canUseComputer: true }), 'forbidden');
  await change(member, { canUseComputer: true });

  const { computer } = await admin.api(computerApi.ofAgent, at(agent));
  expect(computer).toMatchObject({ name: 'Laptop', online: false });
  await expectRefusal(outsider.api(computerApi.ofAgent, at(agent)), 'not_found');
  expect(await change(admin, { canUseComputer: false })).toMatchObject({ canUseComputer: false });
});

test('the connector keeps a private credential, comes back as the same computer, and is revoked at once', async () => {
  const { admin, workspace } = await makeTeam(server);
  const { home, connect, connector, computer } = await linkComputer(server, admin);
  const agent = await giveComputer(admin, await makeAgent(admin, workspace), computer);
  const credential = join(home, '.aiteam/connector.json');
  expect((await stat(credential)).mode & 0o777).toBe(0o600);

  await connector.stop();
  await expectOnline(admin, false);
  const second = await connect();
  await expectOnline(admin, true);
  const third = await connect();
  await expect.poll(second.output).toContain('Another connector has taken over');
  expect((await admin.api(computerApi.list)).items).toMatchObject([{ id: computer.id, online: true }]);

  await server.restart({ PORT: new URL(server.url).port });
  await expect.poll(third.output).toMatch(/connection was lost[^]*Connected/);
  await expectOnline(admin, true);

  await admin.api(computerApi.unlink, at(computer));
  await expect.poll(third.output).toContain('not linked any more');
  await expect(readFile(credential)).rejects.toThrow('ENOENT');
  expect(await admin.api(agentApi.get, at(agent))).toMatchObject({ computerId: null, canUseComputer: false });
  expect((await admin.api(permissionApi.history, at(agent))).items[0]).toMatchObject({
    actorId: admin.id,
    setting: { name: 'canUseComputer', value: false },
  });
});

test('the connector asks for what it needs, and gives up when its machine is rejected', async () => {
  const ada = await server.signIn();
  const { home, folder } = await newDesktop();
  const pairing = await ada.api(computerApi.pairingCode);
  const run = (...typed: string[]) =>
    execa(process.execPath, [BUILT_COMMAND, 'connect'], {
      env: { HOME: home },
      input: typed.map((line) => `${line}\n`).join(''),
      reject: false,
    });
  expect((await run(server.url)).stderr).toContain('pass --code');

  const running = run(`${server.url}/app`, 'oops', pairing.code, folder, 'y');
  const answered = async () => (await ada.api(computerApi.pairing, at(pairing))).machine;
  await expect.poll(answered).toMatchObject({ folder });
  const { check } = (await answered())!;
  await ada.api(computerApi.unlink, at(pairing));
  const { stdout, stderr, exitCode } = await running;
  expect(stdout).toContain(`belongs to ${ada.name}. The app should now show ${check}`);
  expect(stderr).toMatch(/A code is 6 digits[^]*not linked any more/);
  expect(exitCode).toBe(1);
});

test("a removed member's agents lose their computer, and a deleted account's computers are revoked", async () => {
  const { admin, member, workspace } = await makeTeam(server);
  const { computer, connector } = await linkComputer(server, member);
  const agent = await giveComputer(member, await makeAgent(member, workspace), computer);

  await admin.api(memberApi.remove, { params: { id: workspace.id, memberId: member.id } });
  expect(await admin.api(agentApi.get, at(agent))).toMatchObject({ computerId: null, canUseComputer: false });
  await expectOnline(member, true);

  await member.api(userApi.delete);
  await expect.poll(connector.output).toContain('not linked any more');
});
