import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const MIN_TARGET = 44;
const ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'slider', 'textbox', 'combobox'] as const;

async function faultyControls(page) {
  const faults = [];
  for (const role of ROLES) {
    const controls = page.getByRole(role);
    const unnamed = (await controls.count()) - (await page.getByRole(role, { name: /\w/ }).count());
    if (unnamed > 0) faults.push(`${unnamed} ${role} without a name`);
    const sizes = await controls.evaluateAll((all) =>
      all.map((each) => [each.offsetWidth, each.offsetHeight, each.ariaLabel ?? each.textContent]),
    );
    faults.push(...sizes.filter(([width, height]) => Math.min(width, height) < MIN_TARGET).map(String));
  }
  return faults;
}

/** Holds the screen to axe in both schemes, to accessible names and to 44-point targets. */
export async function audit(page, state) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Polled, because a pressed control is still fading back in. Legacy mode opens no second page.
    const seriousFaults = async () =>
      (await new AxeBuilder({ page }).setLegacyMode().analyze()).violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    await expect.soft.poll(seriousFaults, { message: `${state}, ${colorScheme}`, timeout: 15_000 }).toEqual([]);
  }
  expect.soft(await faultyControls(page), state).toEqual([]);
}
