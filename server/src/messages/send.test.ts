import { channelApi } from '@aiteam/contract/channels';
import { limits } from '@aiteam/contract/limits';
import { messageApi } from '@aiteam/contract/messages';
import { describe, expect, it } from 'vitest';
import { at, expectRefusal, makeChannel, makeTeam, say } from '../testing/factories';
import { useServer } from '../testing/server';

const server = useServer();

describe('refusals', () => {
  it('hides a workspace from an outsider and a private channel from a member, over HTTP and the socket', async () => {
    const { admin, member, outsider, workspace, general } = await makeTeam(server);
    const secret = await makeChannel(admin, workspace, { isPrivate: true });

    for (const [user, channel] of [
      [outsider, general],
      [member, secret],
    ] as const) {
      const socket = await user.connect();
      const { id } = await say(admin, channel, 'for us only');
      await expectRefusal(say(user, channel, 'hi'), 'not_found');
      await expectRefusal(user.api(messageApi.list, at(channel)), 'not_found');
      await expectRefusal(user.api(messageApi.get, at({ id })), 'not_found');
      await expectRefusal(user.api(messageApi.changes, { ...at(channel), query: { since: 0 } }), 'not_found');
      expect(
        await socket.emit('message.send', { channelId: channel.id, clientId: 'a', text: 'hi' }),
      ).toMatchObject({ error: { code: 'not_found' } });
      expect(socket.received('message.new')).toEqual([]);
      expect((await admin.api(messageApi.list, at(channel))).items).toHaveLength(1);
    }
  });

  it.each([
    ['blank text', ' \n'],
    ['a NUL', 'a\0b'],
    ['half a surrogate pair', 'a\ud83d'],
    ['one character too many', 'x'.repeat(limits.messageText + 1)],
  ])('refuses %s and stores nothing', async (_, text) => {
    const { admin, general } = await makeTeam(server);
    await expect(say(admin, general, text)).rejects.toMatchObject({
      code: 'invalid_input',
      details: { issues: [{ path: 'text' }] },
    });
    expect((await admin.api(messageApi.list, at(general))).items).toEqual([]);
  });

  it('refuses a thread or a quote from another channel', async () => {
    const { admin, workspace, general } = await makeTeam(server);
    const elsewhere = await say(admin, await makeChannel(admin, workspace, { isPrivate: true }), 'secret');
    await expectRefusal(say(admin, general, 'hi', { parentId: elsewhere.id }), 'not_found');
    await expectRefusal(say(admin, general, 'hi', { quotedId: elsewhere.id }), 'not_found');
  });

  it('refuses one message of a batch and keeps the others, without a gap', async () => {
    const { admin, general } = await makeTeam(server);
    const socket = await admin.connect();
    const answers = await Promise.all([
      socket.emit('message.send', { channelId: general.id, clientId: '1', text: 'one' }),
      socket.emit('message.send', {
        channelId: general.id,
        clientId: '2',
        text: 'two',
        parentId: general.id,
      }),
      socket.emit('message.send', { channelId: general.id, clientId: '3', text: 'three' }),
    ]);
    expect(answers).toMatchObject([
      { data: { seq: 1 } },
      { error: { code: 'not_found' } },
      { data: { seq: 2 } },
    ]);
  });
});

describe('sending', () => {
  it('delivers the same message that a later read returns', async () => {
    const { admin, member, general } = await makeTeam(server);
    const socket = await member.connect();
    const sent = await say(admin, general, `'; drop table messages; -- "\\ <b>@${member.name}</b>`);

    await expect.poll(() => socket.received('message.new')).toEqual([sent]);
    expect((await member.api(messageApi.list, at(general))).items).toEqual([sent]);
    expect(sent).toMatchObject({ authorName: admin.name, mentions: [member.id] });
  });

  it('counts length in code points', async () => {
    const { admin, general } = await makeTeam(server);
    const text = '😀'.repeat(limits.messageText);
    expect((await say(admin, general, text)).text).toBe(text);
  });

  it('stores a clientId once, whether it is repeated at once or days later', async () => {
    const { admin, member, general } = await makeTeam(server);
    const socket = await admin.connect();
    const draft = { channelId: general.id, clientId: 'same', text: 'hello' };
    const [first, second] = await Promise.all([
      socket.emit('message.send', draft),
      socket.emit('message.send', draft),
    ]);
    expect(second).toEqual(first);

    server.clock.advance(3 * 24 * 3600_000);
    expect({ data: await say(admin, general, 'hello', { clientId: 'same' }) }).toEqual(first);
    await say(member, general, 'mine', { clientId: 'same' });
    expect(await admin.api(messageApi.list, at(general))).toMatchObject({
      items: [{ text: 'mine' }, { text: 'hello' }],
    });
  });

  it("keeps a sender's order, and pages 50 at a time", async () => {
    const { admin, member, general } = await makeTeam(server);
    const [sender, reader] = [await admin.connect(), await member.connect()];
    const texts = Array.from({ length: 120 }, (_, index) => String(index));
    await Promise.all(
      texts.map((text) => sender.emit('message.send', { channelId: general.id, clientId: text, text })),
    );
    await expect.poll(() => reader.received('message.new').map(({ text }) => text)).toEqual(texts);

    const pages = [await member.api(messageApi.list, at(general))];
    for (let cursor; (cursor = pages.at(-1)!.nextCursor);) {
      pages.push(await member.api(messageApi.list, { ...at(general), query: { cursor } }));
    }
    expect(pages.map(({ items }) => items.length)).toEqual([50, 50, 20]);
    expect(pages.flatMap(({ items }) => items.map(({ text }) => text))).toEqual(texts.toReversed());

    const middle = await member.api(messageApi.list, {
      ...at(general),
      query: { around: pages[1]!.items[10]!.id },
    });
    const newer = await member.api(messageApi.list, {
      ...at(general),
      query: { after: middle.newerCursor! },
    });
    const older = await member.api(messageApi.list, {
      ...at(general),
      query: { cursor: middle.nextCursor! },
    });
    expect([newer, middle, older].flatMap(({ items }) => items.map(({ text }) => text))).toEqual(
      texts.toReversed(),
    );
    expect([newer.newerCursor, older.nextCursor]).toEqual([null, null]);
  });

  it('joins an open channel by posting in it', async () => {
    const { admin, member, workspace } = await makeTeam(server);
    const channel = await makeChannel(admin, workspace);
    const socket = await member.connect();
    const sent = await say(member, channel, 'hello');
    expect(await member.api(channelApi.get, at(channel))).toMatchObject({ joined: true, memberCount: 2 });
    await expect.poll(() => socket.received('message.new')).toEqual([sent]);
  });

  it('keeps everything across a restart', async () => {
    const { admin, general } = await makeTeam(server);
    const sent = await say(admin, general, 'still here');
    await server.restart();
    expect((await admin.api(messageApi.list, at(general))).items).toEqual([sent]);
  });
});
