import { inviteToken } from './inviteToken';

test.each([
  'https://chat.example.com/app/invite/AB23CD45',
  'Join us: <http://10.0.0.2:3000/app/invite/AB23CD45/?from=mail>.',
  'aiteam://app/invite/AB23CD45',
  ' AB23 CD45\n',
  'ＡＢ２３ＣＤ４５',
])('finds the token in %j', (text) => expect(inviteToken(text)).toBe('AB23CD45'));
