import { act, screen } from '@testing-library/react-native';
import type { FakeCamera } from '../../dev/fakes/FakeCamera';
import {
  buildSupplement,
  changeStatusOn,
} from '../builders/supplementBuilders';
import { advanceTime, relaunchApp, renderApp } from '../renderApp';
import {
  fillField,
  getDoseRow,
  getField,
  openTab,
  pressButtons,
} from '../userActions';

const SMALL_PACK = '499000000019';
const LARGE_PACK = '499000000026';
const PRENATAL = '499000000064';
const TWO_FORMULAS = '499000000095';
const UNKNOWN = '499000000996';

async function emitFrames(camera: FakeCamera, ...texts: string[]) {
  for (const text of texts) {
    act(() => camera.onScan!([{ format: 'upcA', text }]));
  }
  await advanceTime();
}

async function scanBarcode(camera: FakeCamera, text: string) {
  await pressButtons('Add a supplement', 'Scan barcode');
  await emitFrames(camera, text, text);
}

describe('scanning', () => {
  it('schedules a product in four taps', async () => {
    const { camera } = await renderApp();

    await scanBarcode(camera, PRENATAL);
    await pressButtons('Add this', 'Save');

    await openTab('Today');
    expect(getDoseRow('Prenatal Multi + DHA')).toBeOnTheScreen();
  });

  it('ignores reads that do not repeat', async () => {
    const { camera } = await renderApp();
    await pressButtons('Add a supplement', 'Scan barcode');

    await emitFrames(camera, PRENATAL, SMALL_PACK, PRENATAL);

    expect(screen.queryByText('Add this')).toBeNull();
  });

  it('gives haptic feedback once for a barcode that stays in view', async () => {
    const { camera, triggeredHaptics } = await renderApp();
    await scanBarcode(camera, PRENATAL);

    await emitFrames(camera, PRENATAL, PRENATAL);

    expect(triggeredHaptics).toEqual(['success']);
  });

  it('offers each label of a barcode', async () => {
    const { camera } = await renderApp();
    await scanBarcode(camera, TWO_FORMULAS);

    await pressButtons(/2015\slabel/);

    expect(
      screen.getByText('Fernhill’s label of 2015 · check it matches'),
    ).toBeOnTheScreen();
    expect(screen.getByText('50 mg')).toBeOnTheScreen();
  });

  it('stores an unknown barcode with the photographed label', async () => {
    const services = await renderApp();
    services.camera.visibleText =
      'Serving Size 1 Tablet\nVitamin C 90 mg 100%\nZinc 11 mg 100%';
    await scanBarcode(services.camera, UNKNOWN);
    await pressButtons('Photo of label', 'Take photo', 'Continue');
    await fillField('Name', 'Winter mix');
    await pressButtons('Save');
    await relaunchApp(services);

    await scanBarcode(services.camera, UNKNOWN);

    expect(screen.getByText('Already in your list')).toBeOnTheScreen();
  });
});

describe('scanning a saved supplement', () => {
  const barcode = `00${SMALL_PACK}`;

  it('refills it with the size of the scanned pack', async () => {
    const { camera } = await renderApp();
    await scanBarcode(camera, SMALL_PACK);
    await pressButtons('Add this', 'Save');

    await scanBarcode(camera, LARGE_PACK);
    await pressButtons('Refill', 'Add to stock');

    await scanBarcode(camera, SMALL_PACK);
    expect(screen.getByText('340 softgels in stock')).toBeOnTheScreen();
  });

  it('does not suggest a pack size in another unit', async () => {
    const { camera } = await renderApp({
      supplements: [
        buildSupplement({ barcode, form: 'liquid', servingUnitLabel: 'mL' }),
      ],
    });
    await scanBarcode(camera, SMALL_PACK);

    await pressButtons('Refill');

    expect(getField('Amount to add')).toHaveDisplayValue('');
  });

  it('can add the product again', async () => {
    const { camera } = await renderApp({
      supplements: [buildSupplement({ barcode })],
    });
    await scanBarcode(camera, SMALL_PACK);

    await pressButtons('Add as a new supplement', 'Add this');

    expect(getField('Name')).toHaveDisplayValue('Vitamin D3 2000 IU');
  });

  it('offers no refill after its deletion', async () => {
    const { camera } = await renderApp({
      supplements: [
        changeStatusOn(buildSupplement({ barcode }), '2027-01-02', 'deleted'),
      ],
    });

    await scanBarcode(camera, SMALL_PACK);

    expect(screen.getByText('Add this')).toBeOnTheScreen();
  });
});

describe('a typed barcode', () => {
  async function typeBarcode(text: string) {
    const { camera } = await renderApp();
    camera.access = 'denied';
    await pressButtons(
      'Add a supplement',
      'Scan barcode',
      'Type the number instead',
    );
    await fillField('Barcode number', text);
    await pressButtons('Look it up');
  }

  it('is looked up without camera access', async () => {
    await typeBarcode('4 99000 00006 4');

    expect(
      screen.getByText('12 nutrients in 1 softgel · 90 softgels'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['', /^Enter the number/],
    ['9900000006', /^That is 10 digits/],
    ['499000000065', /^One of the digits seems wrong/],
    ['X00ABC12DE', /^Use only digits/],
  ])('"%s" shows the error %s', async (text, expectedMessage) => {
    await typeBarcode(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
