import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { limits } from '@aiteam/contract/limits';
import decode from 'heic-decode';

const [image] = await decode.all({ buffer: await readFile(workerData as string) });
// The library's types leave out the size, which it knows before it decodes.
const { width, height } = image as unknown as { width: number; height: number };
if (!image || width * height > limits.imagePixels) throw new Error('The image has too many pixels');

const pixels = await image.decode();
parentPort?.postMessage(pixels, [pixels.data.buffer as ArrayBuffer]);
