import { randomUUID } from 'node:crypto';
import { agentFileApi } from '@aiteam/contract/agent-files';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { fakeApi, listOf, renderScreen, workspace } from '@/testing';
import EditFileScreen from './EditFileScreen';
import { FilesSection } from './FilesSection';
import { PageText } from './PageText';
import { Sources } from './Sources';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const agent = { id: randomUUID(), workspaceId: workspace.id, can: { manage: true } };
const file = {
  id: randomUUID(),
  agentId: agent.id,
  kind: 'file',
  fileName: 'notes.md',
  homeId: null,
  version: 1,
  url: '/files/1',
  sizeBytes: 5,
  mimeType: 'text/plain',
  textState: 'whole',
  pageCount: 1,
  isEditable: true,
  authorId: randomUUID(),
  authorName: 'Ada',
  updatedAt: '2027-03-01T00:00:00.000Z',
  can: { manage: true, editText: true },
};

test('a file that is too large says so, and one that failed can be sent again', async () => {
  fakeApi.on(agentFileApi.list, { ...listOf([]), total: 0 });
  fakeApi.on(agentFileApi.memories, listOf([]));
  fakeApi.fail(agentFileApi.upload, 'offline');
  getDocumentAsync.mockResolvedValue({
    assets: [
      { uri: 'file:///a', name: 'film.mov', size: 2 ** 30 },
      { uri: 'file:///b', name: 'notes.md', size: 5 },
    ],
  });
  await renderScreen(<FilesSection agent={agent} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Upload files' }));
  expect(await screen.findByText('A file can be at most 100 MB.')).toBeOnTheScreen();
  const retry = await screen.findByRole('button', { name: 'Upload notes.md again' });

  fakeApi.on(agentFileApi.upload, file);
  fakeApi.on(agentFileApi.list, { ...listOf([file]), total: 1 });
  fireEvent.press(retry);
  expect(await screen.findByRole('button', { name: 'Actions for notes.md' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upload notes.md again' })).toBeNull();
});

test('a failed save says why, and can be tried again with the text still there', async () => {
  fakeApi.on(agentFileApi.get, file);
  fakeApi.on(agentFileApi.source, { text: 'Hello', version: 1 });
  fakeApi.fail(agentFileApi.edit, 'offline');
  await renderScreen(<EditFileScreen workspaceId={workspace.id} fileId={file.id} />);
  fireEvent.changeText(await screen.findByLabelText('Text'), 'Hello again');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();

  const save = jest.fn(() => ({ ...file, version: 2 }));
  fakeApi.on(agentFileApi.edit, save);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(save.mock.lastCall?.[0].body).toEqual({ text: 'Hello again', baseVersion: 1 }));
});

test('an old answer fetches the page that holds its sources', async () => {
  const source = (answerId, fileName) => ({ id: randomUUID(), answerId, fileId: file.id, fileName, page: 1 });
  const [older, newer] = [randomUUID(), randomUUID()].sort();
  fakeApi.on(agentFileApi.channelSources, ({ query }) =>
    query.cursor ? listOf([source(older, 'old.md')]) : listOf([source(newer, 'new.md')], newer),
  );
  await renderScreen(<Sources answerId={older} place="channel" placeId={randomUUID()} />);
  expect(await screen.findByRole('link', { name: 'Source: old.md' })).toBeOnTheScreen();
  expect(screen.queryByText('new.md')).toBeNull();
});

test.each([
  ['a.csv', 'sep=;\nname;price\n"Müller; Co";3,50\n'],
  ['a.csv', 'name\tprice\nMüller; Co\t3,50\n'],
  ['a.csv', 'name,price\nMüller; Co,"3,50"\n'],
  ['a.xlsx', '# Prices\nname | price\nMüller; Co | 3,50'],
])('%s with %j is shown as a table', async (fileName, text) => {
  await renderScreen(<PageText fileName={fileName} text={text} page={1} />);
  expect(screen.getAllByRole('cell').map(({ props }) => props.children)).toEqual([
    'name',
    'price',
    'Müller; Co',
    '3,50',
  ]);
});
