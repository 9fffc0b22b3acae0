import fc from 'fast-check';
import { readServerLink } from './serverLink';

test.each([
  ['chat.example.com', { address: 'https://chat.example.com' }],
  [' Chat.Example.com:8443/app/ ', { address: 'https://chat.example.com:8443' }],
  ['ｃｈａｔ．ｅｘａｍｐｌｅ．ｃｏｍ', { address: 'https://chat.example.com' }],
  ['192.168.1.20:3000', { address: 'http://192.168.1.20:3000' }],
  ['192.168.1.20.example.com', { address: 'https://192.168.1.20.example.com' }],
  ['studio.local:3000', { address: 'http://studio.local:3000' }],
  ['https://chat.example.com@other.example.com', { address: 'https://other.example.com' }],
  [
    'Join us: https://chat.example.com/app/invite/AB23.',
    { address: 'https://chat.example.com', invite: 'AB23' },
  ],
  ['http://10.0.0.4:3000/app/link/a-b_c', { address: 'http://10.0.0.4:3000', deviceCode: 'a-b_c' }],
  ['', null],
  ['ABCD-2345', null],
  ['javascript:alert(1)', null],
  ['exp://192.168.1.20:8081', null],
])('reads %j', (text, link) => {
  expect(readServerLink(text)).toEqual(link);
});

test('an address is always a bare http or https origin', () => {
  const texts = fc.oneof(fc.string(), fc.webUrl(), fc.domain());
  fc.assert(
    fc.property(texts, (text) => /^(https?:\/\/[^/\s@]+)?$/.test(readServerLink(text)?.address ?? '')),
    { seed: 1 },
  );
});
