import { inviteApi, joinRequestApi } from '@aiteam/contract/invites';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { fakeApi, listOf, renderScreen, workspace } from '@/testing';
import { EmailInviteSheet } from './EmailInviteSheet';
import { JoinSheet } from './JoinSheet';

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});

async function openScanner(granted) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  await renderScreen(<JoinSheet onClose={jest.fn()} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Scan a QR code' }));
}

test('a denied camera is explained, with a way to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScanner(false);
  await screen.findByText('To scan a code, allow this app to use the camera in Settings.');
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

test('scanning passes over other codes, and asks once however often it sees the invite', async () => {
  fakeApi.on(inviteApi.accept, { state: 'pending', workspaceId: workspace.id });
  fakeApi.on(joinRequestApi.mine, listOf([]));
  await openScanner(true);
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;

  act(() => onBarcodeScanned({ data: 'WIFI:S:Office;;' }));
  await screen.findByText('That code isn’t an invite.');
  for (let frame = 0; frame < 3; frame++) act(() => onBarcodeScanned({ data: 'aiteam://app/invite/AB23' }));
  await waitFor(() =>
    expect(fakeApi.callsTo(inviteApi.accept)).toMatchObject([{ params: { token: 'AB23' } }]),
  );
});

test("with no mail server, the phone's mail app opens with the letter as text", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const unsent = { to: 'oz+1@example.com', subject: 'R&bcc=eve', text: 'Hi\nhttps://x/' };
  fakeApi.on(inviteApi.create, { unsent });
  await renderScreen(<EmailInviteSheet link={{ localOnly: false }} onClose={jest.fn()} />);
  fireEvent.changeText(await screen.findByLabelText('Email address'), unsent.to);
  fireEvent.press(screen.getByRole('button', { name: 'Send invite' }));

  await waitFor(() =>
    expect(openUrl).toHaveBeenCalledWith(
      'mailto:oz%2B1@example.com?subject=R%26bcc%3Deve&body=Hi%0D%0Ahttps%3A%2F%2Fx%2F',
    ),
  );
});
