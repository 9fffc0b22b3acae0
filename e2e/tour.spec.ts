import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { expect, test } from './support';
import { STOPS, VISITOR_STOPS } from './support/tour';

test('the tour stops at every route', () => {
  const declared = globSync('app/src/screens/*/routes.ts').flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/\bpath: '(.+?)'/g)].map(([, path]) => path),
  );
  const toured = Object.values({ ...STOPS, ...VISITOR_STOPS }).map(([path]) => path);
  expect(declared).toContain('workspaces');
  expect(
    declared.filter((path) => !toured.includes(path)),
    'Add these to e2e/support/tour-stops.ts',
  ).toEqual([]);
});
