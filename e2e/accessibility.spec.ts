import AxeBuilder from '@axe-core/playwright';
import { PHONE, expect, test, WIDE } from './support';
import { makeCrowdedWorkspace, STOPS, Tour, TYPED, VISITOR_STOPS } from './support/tour';

async function seriousViolations(tour: Tour, stops: typeof STOPS): Promise<string[]> {
  const found: string[] = [];
  for (const [name, stop] of Object.entries(stops)) {
    await tour.visit(stop);
    // Legacy mode spares a second page for each stop, and only matters for frames, of which we have none.
    const axe = new AxeBuilder({ page: tour.page }).setLegacyMode().options({ resultTypes: ['violations'] });
    for (const { id, impact, nodes } of (await axe.analyze()).violations) {
      if (impact === 'serious' || impact === 'critical')
        found.push(...nodes.map(({ html }) => `${name}: ${id}: ${html.replace(/ class=".*?"/g, '')}`));
    }
  }
  return found;
}

for (const [viewport, colorScheme] of [
  [PHONE, 'light'],
  [WIDE, 'dark'],
] as const) {
  test.describe(`at ${viewport.width} px in ${colorScheme}`, () => {
    test.use({ viewport, colorScheme });

    test('axe finds no serious violation on any screen or sheet', async ({ person, page, server }) => {
      test.slow();
      const admin = await person(TYPED.admin);
      const places = await makeCrowdedWorkspace(server.url, admin);
      expect([
        ...(await seriousViolations(new Tour(admin.page, places), STOPS)),
        ...(await seriousViolations(new Tour(page, places), VISITOR_STOPS)),
      ]).toEqual([]);
    });
  });
}
