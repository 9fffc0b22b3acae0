import { palettes } from '@/theme/tokens';
import { statusLooks } from './TaskTags';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

test.each(['light', 'dark'] as const)('the four statuses have colours far apart in %s', (scheme) => {
  const colors = Object.values(statusLooks).map(({ tone }) => channels(palettes[scheme][tone]));
  const distances = colors.flatMap((one, index) =>
    colors.slice(index + 1).map((other) => Math.hypot(...one.map((value, at) => value - other[at]!))),
  );
  expect(Math.min(...distances)).toBeGreaterThan(80);
});
