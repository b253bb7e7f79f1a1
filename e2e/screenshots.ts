import { ALL_SEQUENCES } from './states/allSequences';
import { waitForAnimations } from './support/actions';
import { test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 690 };

function captureSequences(variant: string) {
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
}

test.use({ deviceScaleFactor: 2 });

for (const viewport of [REGULAR_VIEWPORT, SMALL_VIEWPORT]) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const variant = `${viewport.width}-${colorScheme}`;

    test.describe(variant, () => {
      test.use({ viewport, colorScheme });
      captureSequences(variant);
    });
  }
}

test.describe('390-large-text', () => {
  test.use({ viewport: REGULAR_VIEWPORT, colorScheme: 'light' });
  test.beforeEach(({ page }) => emulateFontScale(page, 2));
  captureSequences('390-large-text');
});
