import { test, type Locator, type Page } from '@playwright/test';
import { Buffer } from 'node:buffer';
import { readFile, writeFile } from 'node:fs/promises';

/** A Friday, in the time zone of `playwright.config.ts`. */
const DEFAULT_TIME = '2027-01-08T12:24:00-05:00';
/** Longer than any transition of the app. */
const ANIMATION_DURATION_MS = 700;

const BACKUP_PASSWORD = 'correct horse battery';

const DOUBLE_TAP = { distance: 32, intervalMs: 420 };

export const MULTIVITAMIN_LABEL = `Supplement Facts
Serving Size 2 Tablets
Servings Per Container 45
Vitamin A (50% as beta-carotene) 900 mcg RAE 100%
Vitamin D3 (as cholecalciferol) 50 mcg (2,000 IU) 250%
Vitamin E (as dl-alpha tocopheryl acetate) 30 IU 90%
Folate 680 mcg DFE (400 mcg folic acid) 170%
Zinc (as zinc citrate) 22 mg 200%
Selenium 55 mcg 100%
Ashwagandha root extract 150 mg †`;

export async function openApp(page: Page, query: string, time = DEFAULT_TIME) {
  await page.clock.setSystemTime(time);
  await page.goto(`/?${query}`);
  await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
}

export function waitForAnimations(page: Page) {
  return page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** A control whose accessible name starts with `name`. A sheet's controls come last. */
export function getControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string,
) {
  const escapedName = name.replace(/[$()+.?]/g, '\\$&');
  return page
    .getByRole(role, { name: new RegExp(`^${escapedName}(?!\\w)`) })
    .last();
}

const previousTaps = new WeakMap<Page, { x: number; y: number }>();

/** Waits first if the app would take the tap for the second of a double tap. */
export async function tapControl(control: Locator) {
  const page = control.page();
  await control.hover();
  const box = (await control.boundingBox())!;
  const tap = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const previousTap = previousTaps.get(page);
  if (
    previousTap &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) <
      DOUBLE_TAP.distance
  ) {
    await page.waitForTimeout(DOUBLE_TAP.intervalMs);
  }
  previousTaps.set(page, tap);
  await control.click();
}

export async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    // "Back" would also match the start of "Back up".
    const button =
      name === 'Back'
        ? page.getByRole('button', { name, exact: true })
        : getControl(page, 'button', name);
    await tapControl(button);
  }
}

export async function selectOption(page: Page, name: string) {
  await tapControl(getControl(page, 'radio', name));
}

export async function openTab(page: Page, name: string) {
  await tapControl(getControl(page, 'tab', name));
}

export async function fillField(page: Page, name: string, text: string) {
  await getControl(page, 'textbox', name).fill(text);
}

export async function pickDateTime(page: Page, label: string, value: string) {
  await pressButtons(page, label);
  await page.locator('input[type=date], input[type=time]').fill(value);
  await pressButtons(page, 'Done');
}

export async function longPressDose(page: Page, name: string) {
  await getControl(page, 'checkbox', name).click({ delay: 700 });
}

export async function pickFile(page: Page, buttonName: string, text: string) {
  const path = test.info().outputPath('backup.json');
  await writeFile(path, text);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  await (await fileChooser).setFiles(path);
}

export async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await pressButtons(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}

/** Opens the backup sheet and types `BACKUP_PASSWORD` twice. */
export async function fillBackupPassword(page: Page) {
  await pressButtons(page, 'Back up now');
  await page.getByLabel('Password', { exact: true }).fill(BACKUP_PASSWORD);
  await page
    .getByLabel('Password again', { exact: true })
    .fill(BACKUP_PASSWORD);
}

export async function unlockBackup(page: Page, password = BACKUP_PASSWORD) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButtons(page, 'Open backup');
}

export async function fillProfileStep(page: Page) {
  await pressButtons(page, 'Get started');
  await tapControl(getControl(page, 'checkbox', 'I understand'));
  await pressButtons(page, 'Continue');
  await pickDateTime(page, 'Date of birth', '1992-03-14');
  await selectOption(page, 'Female');
}

export async function choosePhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Choose a photo');
  await (
    await fileChooser
  ).setFiles({ name: 'label.png', mimeType: 'image/png', buffer });
}

/** A PNG of `text` in black on white. */
export async function renderTextImage(page: Page, text: string) {
  const dataUrl = await page.evaluate(lines => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 1200,
      height: 900,
    });
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = 'black';
    context.font = '40px Literata-Regular';
    lines.forEach((line, index) =>
      context.fillText(line, 60, 100 + index * 70),
    );
    return canvas.toDataURL();
  }, text.split('\n'));
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

export function waitForLabelCheck(page: Page) {
  return getControl(page, 'heading', 'Check the label').waitFor({
    timeout: 60_000,
  });
}

/** One tap per question of the label check. */
export async function acceptLikelyAnswers(page: Page) {
  for (const question of await page.getByRole('radiogroup').all()) {
    await tapControl(question.getByRole('radio').first());
  }
}

/** Opens the editor with `MULTIVITAMIN_LABEL`. */
export async function pasteMultivitamin(page: Page) {
  await pasteLabel(page, MULTIVITAMIN_LABEL);
  await pressButtons(page, 'Continue');
}

export async function pasteLabel(page: Page, text: string) {
  await pressButtons(page, 'Add a supplement', 'Paste a label');
  await fillField(page, 'Supplement Facts text', text);
  await pressButtons(page, 'Read label');
}

export async function openSupplement(page: Page, name: string) {
  await openTab(page, 'Supplements');
  await pressButtons(page, name);
}

export async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .evaluate(element => element.scrollIntoView());
}

/** Taps the scrim above the sheet. */
export async function closeSheet(page: Page) {
  await waitForAnimations(page);
  await getControl(page, 'button', 'Close').click({
    position: { x: 10, y: 10 },
  });
  await waitForAnimations(page);
}
