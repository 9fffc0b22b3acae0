import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { memberApi } from '@aiteam/contract/members';
import { permissionApi } from '@aiteam/contract/permissions';
import { trialApi } from '@aiteam/contract/trials';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeApi, fakeSocket, listOf, me, myMembership, renderScreen, workspace } from '@/testing';
import { GrantOffer } from './GrantOffer';
import TrialScreen from './TrialScreen';

const news = { id: 'news', kind: 'channel', name: 'news' };
const scout = {
  id: 'scout',
  workspaceId: workspace.id,
  ownerId: me.id,
  name: 'Scout',
  canReadChannelIds: [news.id],
  canPostChannelIds: [],
  computerId: 'laptop',
  can: { manage: true },
};

function serve(agent = {}) {
  fakeApi.on(memberApi.list, listOf([myMembership]));
  fakeApi.on(channelApi.list, listOf([news]));
  fakeApi.on(agentApi.get, { ...scout, ...agent });
}

test('a grant that is not saved goes back, and says why', async () => {
  serve();
  fakeApi.fail(permissionApi.grant, 'offline');
  await renderScreen(<GrantOffer agentId={scout.id} missing={{ permission: 'post', channelId: news.id }} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Grant' }));
  await screen.findByText('The server can’t be reached. Check your connection.');
  expect(await screen.findByText('It may not post in #news.')).toBeOnTheScreen();
});

test.each([
  ['a member', { can: { manage: false } }, { permission: 'claim' }, 'It may not claim tasks.'],
  [
    'an admin, for a computer',
    { ownerId: 'other' },
    { permission: 'computer' },
    'It may not use a computer.',
  ],
] as const)('%s is told what is missing, without Grant', async (_, agent, missing, sentence) => {
  serve(agent);
  await renderScreen(<GrantOffer agentId={scout.id} missing={missing} />);
  await screen.findByText(sentence);
  expect(screen.queryByRole('button', { name: 'Grant' })).toBeNull();
});

test('a trial fills in as it goes, whatever the model sent', async () => {
  serve();
  const request = { text: 'Hello', channelId: null };
  const trial = { id: 't', agentId: scout.id, state: 'working', tokens: 0, credits: 0, request, steps: [] };
  fakeApi.on(trialApi.start, trial);
  fakeApi.on(trialApi.get, trial);
  await renderScreen(<TrialScreen workspaceId={workspace.id} agentId={scout.id} />);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Hello');
  fireEvent.press(screen.getByRole('button', { name: 'Run the trial' }));
  await screen.findByRole('button', { name: 'Stop' });
  expect(fakeApi.callsTo(trialApi.start)).toMatchObject([{ body: request }]);

  const steps = ['"{broken"', '{"text":{"a":1}}', '{"text":"Hi Ada"}'].map((input) => ({
    id: input,
    tool: 'reply',
    kind: 'do',
    input,
    refs: [],
  }));
  fakeApi.on(trialApi.get, { ...trial, state: 'answered', steps });
  await act(async () => fakeSocket.receive('stale', ['/trials/t']));
  await screen.findByText('Hi Ada');
  expect(screen.getAllByTestId('trial-step')).toHaveLength(3);
});
