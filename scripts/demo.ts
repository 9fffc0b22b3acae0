import getPort, { portNumbers } from 'get-port';
import { build } from './build/all';
import { startBuiltServer } from './support/built-server';
import { makeSampleWorkspace, SAMPLE } from './support/sample-workspace';
import { inScratchFolder } from './support/service';
import { main } from './support/tools';

await main(async () => {
  await build();
  const stopRequested = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const PORT = String(await getPort({ port: portNumbers(3001, 3099) }));
  const server = await inScratchFolder('demo', (folder) => startBuiltServer(folder, { PORT }));
  try {
    const { workspaceId, channelId } = await makeSampleWorkspace(server.url);
    console.log(`The sample workspace is at ${server.url}/app/w/${workspaceId}/channels/${channelId}`);
    console.log(`Choose any sign-in button, then "${SAMPLE.account}". Ctrl+C stops it and deletes its data.`);
    await stopRequested;
  } finally {
    await server.stop();
  }
});
