import { AxeBuilder } from '@axe-core/playwright';
import { ALL_SEQUENCES } from './states/allSequences';
import { waitForAnimations } from './support/actions';
import { expect, test } from './support/fixtures';

/** It asks that a keyboard can scroll a region, which a phone does by touch. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [sequenceName, runSequence] of ALL_SEQUENCES) {
      test(`${sequenceName} has no serious violation`, ({ page }) =>
        runSequence(page, async stateName => {
          await waitForAnimations(page);
          const { violations } = await new AxeBuilder({ page })
            .exclude('iframe')
            .disableRules(BROWSER_ONLY_RULES)
            .analyze();
          const findings = violations
            .filter(
              ({ impact }) => impact === 'serious' || impact === 'critical',
            )
            .flatMap(({ id, nodes }) =>
              nodes.map(
                ({ html, failureSummary }) =>
                  `${id}: ${failureSummary} ${html}`,
              ),
            );

          expect.soft(findings, stateName).toEqual([]);
        }));
    }
  });
}
