import { ALL_SEQUENCES } from './states/allSequences';
import { waitForAnimations } from './support/actions';
import { test } from './support/fixtures';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 690 },
];

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const variant = `${viewport.width}-${colorScheme}`;

    test.describe(variant, () => {
      test.use({ viewport, colorScheme, deviceScaleFactor: 2 });

      for (const [sequenceName, runSequence] of ALL_SEQUENCES) {
        test(sequenceName, ({ page }) =>
          runSequence(page, async stateName => {
            await waitForAnimations(page);
            await page.screenshot({
              path: `build/screenshots/${variant}/${sequenceName}-${stateName}.png`,
            });
          }),
        );
      }
    });
  }
}
