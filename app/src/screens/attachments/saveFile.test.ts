import { File } from 'expo-file-system';
import { saveFile } from './saveFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a downloaded file keeps its name, in a URI that Android accepts', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, target) => target);
  const fileName = 'Plan [v2] | 50% #1 план.pdf';
  await saveFile({ id: 'a1', url: '/files/a1', fileName, mimeType: 'application/pdf' });
  const [, { uri }] = download.mock.calls[0];
  expect(uri).toMatch(/^file:[\w/.%-]+$/);
  expect(decodeURIComponent(uri.split('/attachments/a1/')[1])).toBe(fileName);
});
