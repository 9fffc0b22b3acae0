import { expect, type Locator } from '@playwright/test';

/** Turns the wheel over a list, `by` pixels at a time, until the target is in sight. */
export async function wheelTo(list: Locator, target: Locator, by: number): Promise<void> {
  await list.hover();
  await expect(async () => {
    await list.page().mouse.wheel(0, by);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}
