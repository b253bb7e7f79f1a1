import {
  acceptLikelyAnswers,
  choosePhoto,
  getControl,
  openApp,
  pasteLabel,
  pressButtons,
  renderTextImage,
  scrollToText,
  selectOption,
  tapControl,
  waitForLabelCheck,
} from '../support/actions';
import type { StateSequence } from './stateSequence';

const AMBIGUOUS_LABEL = `Vitamin C 90 mg 100%
Vitamin D 25 mcg 125%
Zinc 11 mg 100%
Copper 0.5 mcg 56%
Selenum 55 100%
Ashwagandha root extract 150 mg
Keep out of reach of children.`;

export const LABEL_SEQUENCES: Record<string, StateSequence> = {
  async labelPhoto(page, inspectState) {
    await openApp(page, 'scenario=no-supplements');
    await pressButtons(
      page,
      'Add a supplement',
      'Photo of label',
      'Turn on the light',
    );
    await inspectState('camera');

    // Recognition cannot finish while the request for its model is pending.
    const progressInspection = page
      .getByText('Reading your photo')
      .waitFor()
      .then(() => inspectState('progress'));
    await page.context().route('**/eng.traineddata.gz', async route => {
      await progressInspection;
      await route.continue();
    });
    await pressButtons(page, 'Take photo');
    await waitForLabelCheck(page);
    await inspectState('check');
    await acceptLikelyAnswers(page);

    await pressButtons(page, 'View your photo', 'Zoom in');
    await inspectState('photo');
    await pressButtons(page, 'Done', 'Vitamin E');
    await inspectState('correction');
    await pressButtons(page, 'Done', 'Continue');
    await inspectState('editor');
  },

  async poorPhoto(page, inspectState) {
    await openApp(page, 'scenario=no-supplements');
    await pressButtons(page, 'Add a supplement', 'Photo of label');
    await choosePhoto(page, await renderTextImage(page, ''));
    await page.getByText('No amounts could be read').waitFor();
    await inspectState('nothing-read');
    await choosePhoto(page, await renderTextImage(page, 'Zinc 11 mg 100%'));
    await waitForLabelCheck(page);
    await inspectState('little-read');
  },

  async cameraAccess(page, inspectState) {
    for (const mode of ['denied', 'unavailable', 'error']) {
      await openApp(page, `scenario=no-supplements&camera=${mode}`);
      await pressButtons(page, 'Add a supplement', 'Photo of label');
      await inspectState(mode);
    }
  },

  async labelQuestions(page, inspectState) {
    await openApp(page, 'scenario=no-supplements');
    await pasteLabel(page, AMBIGUOUS_LABEL);
    await inspectState('open');
    await selectOption(page, '0.5 mg');
    await pressButtons(page, 'Continue');
    await inspectState('unanswered');
    await selectOption(page, 'Other');
    await inspectState('serving');
    await pressButtons(page, 'Increase Serving size');
    await selectOption(page, 'Scoops');
    await pressButtons(page, 'Done');
    await tapControl(
      getControl(page, 'radiogroup', 'Copper').getByText('Other'),
    );
    await inspectState('other-amount');
    await pressButtons(page, 'Another nutrient');
    await inspectState('other-nutrient');
    await pressButtons(page, 'Copper', 'Done');
    await scrollToText(page, 'In each serving');
    await inspectState('rows');
    await tapControl(page.getByText('not used'));
    await inspectState('unused-lines');
  },
};
