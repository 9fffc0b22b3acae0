import { initials } from './initials';

test.each([
  ['ada king lovelace', 'AL'],
  ['Scout', 'S'],
  ['李 明', '李'],
  ['👩‍💻 team', '👩‍💻T'],
  ['Sam (away)', 'S'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => expect(initials(name)).toBe(expected));
