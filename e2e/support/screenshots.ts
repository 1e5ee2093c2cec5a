import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { seedSettings } from './storage';

const MINIMUM_TARGET_SIZE = 44;

function findSmallTargets(page) {
  const selector =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=link]';
  return page.locator(selector).evaluateAll(
    (elements, minimumSize) =>
      elements
        .filter(
          (element) =>
            element.offsetParent &&
            !element.closest('[aria-hidden=true], [data-testid=dev-banner]'),
        )
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minimumSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MINIMUM_TARGET_SIZE,
  );
}

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
  );
}

/** `captureScreen(name)` saves a screenshot, and checks the screen with axe and for small targets. */
export const test = baseTest.extend({
  theme: ['dark', { option: true }],
  settings: [{}, { option: true }],
  captureScreen: async ({ page, theme, settings }, provideFixture, { project }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await seedSettings(page, { theme, ...settings });
    await provideFixture(async (name) => {
      await page.waitForFunction(() =>
        [...document.images].every((image) => image.complete || image.loading === 'lazy'),
      );
      const violations = await findAccessibilityViolations(page);
      await page.screenshot({
        path: `screenshots/${project.name}/${name}.png`,
        animations: 'disabled',
      });
      expect.soft(violations, `${name}: axe violations`).toEqual([]);
      expect.soft(await findSmallTargets(page), `${name}: targets under 44`).toEqual([]);
    });
  },
});

export { expect };
