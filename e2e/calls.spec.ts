import type { Page } from '@playwright/test';
import config from '../playwright.config';
import { button, channelPath, expect, heading, makeTeam, message, send, test } from './support';

declare global {
  interface Window {
    connections: RTCPeerConnection[];
  }
}

const { launchOptions } = config.use!;

test.use({
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions!.args!,
      '--use-fake-device-for-media-stream',
      // So that a machine with no network can call itself.
      '--allow-loopback-in-peer-connection',
    ],
  },
});

const withMicrophone = { permissions: ['microphone'] };
const bar = (page: Page) => page.getByRole('region', { name: 'Call in progress' });

/** Lets the test read the page's connections. With `relay` and no ICE server, they can never connect. */
function watchConnections(page: Page, iceTransportPolicy: RTCIceTransportPolicy = 'all') {
  return page.addInitScript((iceTransportPolicy) => {
    window.connections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super({ ...configuration, iceTransportPolicy });
        window.connections.push(this);
      }
    };
  }, iceTransportPolicy);
}

/** What the page has received so far. Silence has bytes, but no energy. */
function heardBy(page: Page) {
  return page.evaluate(async () => {
    const heard = { bytes: 0, energy: 0 };
    (await window.connections[0]?.getStats())?.forEach((stats: RTCInboundRtpStreamStats) => {
      if (stats.type !== 'inbound-rtp') return;
      heard.bytes += stats.bytesReceived ?? 0;
      heard.energy += stats.totalAudioEnergy ?? 0;
    });
    return heard;
  });
}

const microphoneOf = (page: Page) =>
  page.evaluateHandle(() => window.connections[0]!.getSenders()[0]!.track!);

test('two people hear each other, chat meanwhile, and the caller ends it for both', async ({ person }) => {
  const ada = await person('Ada', withMicrophone);
  const ben = await person('Ben', withMicrophone);
  const { general } = await makeTeam(ada, ben);
  const pages = [ada.page, ben.page];
  for (const page of pages) {
    await watchConnections(page);
    await page.goto(channelPath(general));
  }

  await button(ada.page, 'Call').click();
  await expect(bar(ada.page)).toContainText('Waiting for others');
  await expect(ben.page.getByText(`${ada.name} started a call`)).toBeVisible();
  for (const page of pages) await expect(button(page, 'Call')).toBeDisabled();
  await button(ben.page, 'Join call').click();

  for (const page of pages) {
    await expect(bar(page)).toContainText('2 people in the call');
    const { bytes } = await heardBy(page);
    await expect.poll(async () => (await heardBy(page)).bytes).toBeGreaterThan(bytes + 2000);
    await expect.poll(async () => (await heardBy(page)).energy).toBeGreaterThan(0);
    await expect(page.locator('audio')).toHaveJSProperty('paused', false);
    expect(await page.evaluate(() => window.connections[0]!.getConfiguration().iceServers)).toEqual([]);
  }
  const [adaMicrophone, benMicrophone] = [await microphoneOf(ada.page), await microphoneOf(ben.page)];

  await send(ben.page, 'Loud and clear');
  await expect(message(ada.page, 'Loud and clear')).toBeVisible();
  await button(ben.page, 'Back').click();
  await button(bar(ben.page), 'Mute').click();
  expect(await benMicrophone.evaluate(({ enabled }) => enabled)).toBe(false);

  for (const page of pages) {
    await button(bar(page), /2 people in the call/).click();
    await expect(page.getByRole('dialog')).toContainText('Muted');
  }
  await expect(button(ben.page, 'End for everyone')).toBeHidden();
  await button(ada.page, 'End for everyone').click();

  for (const page of pages) {
    await expect(page.getByText('The call has ended').first()).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(bar(page)).toBeHidden();
    expect(await page.evaluate(() => window.connections[0]!.connectionState)).toBe('closed');
  }
  for (const microphone of [adaMicrophone, benMicrophone])
    expect(await microphone.evaluate(({ readyState }) => readyState)).toBe('ended');
  await expect(button(ada.page, 'Call')).toBeEnabled();
});

test('a connection that cannot be made says so, and the call ends with its last person', async ({
  person,
}) => {
  const ada = await person('Ada', withMicrophone);
  const ben = await person('Ben', withMicrophone);
  const { general } = await makeTeam(ada, ben);
  for (const { page } of [ada, ben]) {
    await watchConnections(page, 'relay');
    await page.goto(channelPath(general));
  }
  await button(ada.page, 'Call').click();
  await button(ben.page, 'Join call').click();
  await expect(bar(ada.page)).toContainText(`Audio couldn’t connect with ${ben.name}`, { timeout: 60_000 });

  await button(ada.page, 'Leave call').click();
  await expect(bar(ben.page)).toContainText('Waiting for others');
  await expect(button(ada.page, 'Join call')).toBeVisible();
  await ben.page.close();
  await expect(button(ada.page, 'Join call')).toBeHidden();
  await expect(button(ada.page, 'Call')).toBeEnabled();
});

test('a denied microphone gets an explanation, and starts no call', async ({ person }) => {
  const ada = await person('Ada', { permissions: [] });
  const { general } = await makeTeam(ada);
  await ada.page.goto(channelPath(general));
  await button(ada.page, 'Call').click();
  await expect(heading(ada.page, 'The microphone is blocked')).toBeVisible();
  await button(ada.page, 'Close').click();
  await expect(button(ada.page, 'Call')).toBeEnabled();
  await expect(ada.page.getByText('started a call')).toBeHidden();
});
