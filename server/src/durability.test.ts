import { randomBytes } from 'node:crypto';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { attachmentApi } from '@aiteam/contract/attachments';
import { messageApi } from '@aiteam/contract/messages';
import { execa } from 'execa';
import { describe, expect, it } from 'vitest';
import { runCrashTrial } from '../../scripts/support/crash-trial';
import { DAY, HOUR } from './platform/clock';
import { at, expectRefusal, makeTeam, say } from './testing/factories';
import { useProcess } from './testing/processes';
import { useServer } from './testing/server';

// A file size limit of 0 needs no root, and fails every write as a full disk does, once its signal is ignored.
const IGNORE_SIZE_SIGNAL = `--import=data:text/javascript,process.on('SIGXFSZ',()=>{})`;

describe('the built server', () => {
  const server = useProcess({ LOG_LEVEL: 'debug', NODE_OPTIONS: IGNORE_SIZE_SIGNAL });

  it('loses and repeats no message when it is killed under load', { timeout: 240_000 }, async () => {
    const { admin, general } = await makeTeam(server);
    const outcome = await runCrashTrial({
      apis: [admin.api],
      channelId: general.id,
      crashes: 3,
      crash: () => server.stop('SIGKILL').then(() => server.start()),
    });
    expect(outcome).toMatchObject({ lost: 0, duplicated: 0 });
  });

  it.runIf(process.platform === 'linux')('refuses writes while the disk is full, then recovers', async () => {
    const { admin, general } = await makeTeam(server);
    const upload = () =>
      admin.api(attachmentApi.upload, {
        body: { channelId: general.id },
        file: new File(['Plan'], 'plan.txt'),
      });
    const send = () => say(admin, general, 'Confidential', { clientId: 'during' });
    await say(admin, general, 'Before');

    await execa`prlimit --pid ${server.pid} --fsize=0:`;
    await expectRefusal(upload(), 'unavailable');
    if (!server.settings.DATABASE_URL) {
      // A long text fails where its table must grow, and a short one where it is logged.
      await expectRefusal(say(admin, general, randomBytes(9000).toString('hex')), 'unavailable');
      await expectRefusal(send(), 'unavailable');
      await expectRefusal(send(), 'unavailable');
    }
    await execa`prlimit --pid ${server.pid} --fsize=unlimited:`;

    await expect.poll(send).toMatchObject({ text: 'Confidential' });
    expect(await upload()).toMatchObject({ sizeBytes: 4 });
    const { items } = await admin.api(messageApi.list, at(general));
    expect(items.filter(({ notice }) => !notice).map(({ text }) => text)).toEqual(['Confidential', 'Before']);

    expect(server.output).toContain('"msg":"request failed"');
    expect(server.output).not.toContain('Confidential');
    expect(server.output).not.toContain(admin.token);
  });

  it('answers the requests that it has accepted before it stops', async () => {
    const { admin, general } = await makeTeam(server);
    const sends = Array.from({ length: 50 }, (_, n) => say(admin, general, `${n}`));
    const outcomes = Promise.allSettled(sends);
    await Promise.race(sends);
    await server.stop('SIGTERM');
    expect(server.exitCode).toBe(0);
    const answered = (await outcomes).flatMap((outcome) =>
      outcome.status === 'fulfilled' ? outcome.value.id : [],
    );

    await server.start();
    const { items } = await admin.api(messageApi.list, { ...at(general), query: { limit: 100 } });
    expect(
      items
        .filter(({ notice }) => !notice)
        .map(({ id }) => id)
        .sort(),
    ).toEqual(answered.sort());
  });
});

describe('a file that a crash left half written', () => {
  const server = useServer();

  it('is removed after a day, and one that is still arriving is not', async () => {
    const folder = join(server.ctx.config.DATA_DIR, 'incoming');
    await mkdir(folder, { recursive: true });
    for (const name of ['abandoned', 'arriving']) await writeFile(join(folder, name), 'half');
    const now = server.clock.now();
    await utimes(join(folder, 'abandoned'), new Date(now - DAY), new Date(now - DAY));
    await utimes(join(folder, 'arriving'), new Date(now), new Date(now));

    await server.clock.advance(HOUR);
    await expect.poll(() => readdir(folder)).toEqual(['arriving']);
  });
});
