import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures.js';
import { TOURS } from './support/tours.js';
import { getTranslator } from './support/translations.js';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = 'button, input, textarea, [role=tab], [role=radio], [role=checkbox]';
const VARIANTS = [
  { language: 'nl', colorScheme: 'light', viewport: { width: 430, height: 932 } },
  { language: 'fr', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
];

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallOrClippedControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => {
            const { width, height, left, right } = control.getBoundingClientRect();
            return Math.min(width, height) < minSize || left < 0 || right > window.innerWidth;
          })
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TARGET_SIZE,
    );
}

for (const { language, colorScheme, viewport } of VARIANTS) {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(`${tourName} states are accessible in ${language}, ${colorScheme}, ${viewport.width} wide`, async ({
      scenario,
    }) => {
      test.slow();
      const phone = await scenario.installApp({ locale: `${language}-BE`, colorScheme, viewport });

      async function visit(stateName, expectedText) {
        await expect(phone.getText(expectedText).first()).toBeVisible();
        expect.soft(await listAxeViolations(phone.page), stateName).toEqual([]);
        expect.soft(await listSmallOrClippedControls(phone.page), stateName).toEqual([]);
      }

      await runTour({ scenario, phone, t: getTranslator(language), visit });
    });
  }
}

test('the ticking timer is outside any live region, and its label has no seconds', async ({
  scenario,
}) => {
  await scenario.insertSegment(scenario.orders[0], 'work', '09:14:59', null);
  const phone = await scenario.signIn();
  const timer = phone.page.getByRole('timer');

  await expect(timer).toHaveAccessibleName('1 uur 15 min');
  expect(
    await timer.evaluate((node) => node.closest('[aria-live], [role=alert], [role=status]')),
  ).toBeNull();
});
