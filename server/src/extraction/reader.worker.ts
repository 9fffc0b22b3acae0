import { Worker } from 'node:worker_threads';
import { readText, withoutText, type FileToRead } from './read';

// A heap limit does not count buffers, which is where an unpacked document goes. The watcher has a thread
// of its own because a parser never yields this one.
const WATCH_MEMORY = `setInterval(() => {
  if (process.memoryUsage.rss() > ${Number(process.argv[2])}) process.kill(process.pid, 'SIGKILL');
}, 20)`;
new Worker(WATCH_MEMORY, { eval: true, execArgv: [] }).unref();

process.on('message', (file: FileToRead) => {
  void readText(file)
    .catch(() => withoutText('damaged'))
    .then((extraction) => process.send?.({ extraction, usedBytes: process.memoryUsage.rss() }));
});
process.on('disconnect', () => process.exit());
