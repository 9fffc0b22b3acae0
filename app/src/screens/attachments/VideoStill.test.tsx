import { attachmentApi } from '@aiteam/contract/attachments';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';
import { Text } from '@/components/Text';
import { fakeApi, renderScreen } from '@/testing';
import { VideoStill } from './VideoStill';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image', () => ({ Image: () => null }));

test('videos take turns at the decoder, and one that cannot be read holds up no other', async () => {
  const players = [];
  createVideoPlayer.mockImplementation((url) => {
    const player = {
      addListener: (_event, listener) => (player.report = listener),
      generateThumbnailsAsync: async () => (url.endsWith('broken') ? [] : [{ width: 640 }]),
      release: jest.fn(),
    };
    players.push(player);
    return player;
  });
  fakeApi.on(attachmentApi.get, ({ params }) => ({ url: `/files/${params.id}` }));
  await renderScreen(
    <>
      {['broken', 'whole'].map((id) => (
        <VideoStill key={id} attachment={{ id }}>
          <Text>{id}</Text>
        </VideoStill>
      ))}
    </>,
  );

  await waitFor(() => expect(players).toHaveLength(1));
  await act(async () => players[0].report({ status: 'error' }));
  await waitFor(() => expect(players).toHaveLength(2));
  await act(async () => players[1].report({ status: 'readyToPlay' }));
  await screen.findByText('whole');
  expect(screen.queryByText('broken')).toBeNull();
  for (const { release } of players) expect(release).toHaveBeenCalled();
});
