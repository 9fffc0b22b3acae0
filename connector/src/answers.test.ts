import { realpathSync } from 'node:fs';
import { homedir, tmpdir } from 'node:os';
import { expect, test } from 'vitest';
import { readCode, readFolder, readServer } from './answers';

test.each([
  [' chat.example.com ', 'https://chat.example.com'],
  ['https://chat.example.com/app/w/1/computers', 'https://chat.example.com'],
  ['localhost:3000', 'http://localhost:3000'],
  ['http://127.0.0.1:3000/app', 'http://127.0.0.1:3000'],
])('the address %s is %s', (typed, origin) => {
  expect(readServer(typed, false)).toBe(origin);
});

test('an unencrypted address on another machine needs the flag', () => {
  expect(() => readServer('http://127.0.0.1.example.com', false)).toThrow(/--allow-http/);
  expect(readServer('http://chat.example.com', true)).toBe('http://chat.example.com');
  expect(() => readServer('file:///etc', true)).toThrow(/not a server/);
});

test('a code may be spaced or full-width', () => {
  expect(['012 345', '012-345', '０１２３４５'].map(readCode)).toEqual(Array(3).fill('012345'));
  expect(() => readCode('12345')).toThrow(/6 digits/);
});

test('a folder may be quoted or start with ~, and no answer is no folder', async () => {
  expect(await readFolder(`"${tmpdir()}" `)).toBe(realpathSync(tmpdir()));
  expect(await readFolder('~')).toBe(realpathSync(homedir()));
  await expect(readFolder('')).rejects.toThrow(/no folder/);
  await expect(readFolder(import.meta.filename)).rejects.toThrow(/no folder/);
});
