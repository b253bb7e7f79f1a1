import type { Page } from '@playwright/test';

/** Lets the work of the previous step finish. */
export const IDLE_DURATION_MS = 1500;

export interface Outcome {
  /** Without it, the outcome is the next frame. */
  text?: string;
  isPresent?: boolean;
}

/** Runs in the page. Resolves to the time from the last input event to the frame that shows the outcome. */
export function observeOutcome({
  text = '',
  isPresent = true,
  startsAtLoad = false,
}: Outcome & { startsAtLoad?: boolean }) {
  window.responseDuration = new Promise<number>(resolve => {
    let startTime = startsAtLoad ? 0 : undefined;
    const checkOutcome = () => {
      if (
        startTime !== undefined &&
        document.body?.textContent.includes(text) === isPresent
      ) {
        // A task that is queued during a frame runs after that frame is painted.
        setTimeout(() => resolve(performance.now() - startTime!));
      } else {
        requestAnimationFrame(checkOutcome);
      }
    };
    for (const eventName of ['click', 'keydown']) {
      addEventListener(eventName, event => (startTime = event.timeStamp), {
        capture: true,
        once: true,
      });
    }
    requestAnimationFrame(checkOutcome);
  });
}

export async function measureResponse(
  page: Page,
  performAction: () => Promise<unknown>,
  outcome: Outcome = {},
): Promise<number> {
  await page.waitForTimeout(IDLE_DURATION_MS);
  await page.evaluate(observeOutcome, outcome);
  await performAction();
  return Math.round(await page.evaluate(() => window.responseDuration));
}

/** The median over the characters of `text`, typed into the focused field. */
export async function measureTyping(page: Page, text: string) {
  const durations = [];
  for (const character of text) {
    durations.push(
      await measureResponse(page, () => page.keyboard.type(character)),
    );
  }
  return durations.sort((left, right) => left - right)[
    Math.floor(text.length / 2)
  ];
}
