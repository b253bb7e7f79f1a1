import { fireEvent, screen } from '@testing-library/react-native';
import { buildNutrientAmount, buildSupplement } from '../builders';
import { advanceTime, relaunchApp, renderApp } from '../renderApp';
import { getDoseRow, pressButtons, pressDose } from '../userActions';

describe('a tap on a slot', () => {
  const zinc = buildSupplement({ name: 'Zinc' });

  it('triggers a haptic', async () => {
    const { triggeredHaptics } = await renderApp({ supplements: [zinc] });

    await pressDose('Zinc');

    expect(triggeredHaptics).toEqual(['success']);
  });

  it.each([
    { elapsedMs: 4900, undoCount: 1 },
    { elapsedMs: 5100, undoCount: 0 },
  ])(
    'offers $undoCount Undo after $elapsedMs ms',
    async ({ elapsedMs, undoCount }) => {
      await renderApp({ supplements: [zinc] });

      fireEvent.press(getDoseRow('Zinc'));
      await advanceTime(elapsedMs);

      expect(screen.queryAllByText('Undo')).toHaveLength(undoCount);
    },
  );

  it('opens the sheet and keeps the log when the slot is already logged', async () => {
    await renderApp({ supplements: [zinc] });

    await pressDose('Zinc');
    await pressDose('Zinc');

    expect(screen.getByText('Mark as skipped')).toBeOnTheScreen();
    expect(getDoseRow('Zinc')).toBeChecked();
  });

  it('warns when it brings stock to 0', async () => {
    await renderApp({
      supplements: [
        buildSupplement({ name: 'Zinc', stockUnits: '1', doseUnits: '2' }),
      ],
    });

    await pressDose('Zinc');

    expect(screen.getByText('Zinc taken, stock at 0')).toBeOnTheScreen();
  });

  it('survives a relaunch', async () => {
    const services = await renderApp({ supplements: [zinc] });
    await pressDose('Zinc');

    await relaunchApp(services);

    expect(getDoseRow('Zinc')).toBeChecked();
  });

  it('does not re-render another row', async () => {
    await renderApp({
      supplements: [
        { ...zinc, stockUnits: '30' },
        buildSupplement({ name: 'Iron', stockUnits: '30' }),
      ],
    });
    const propsBefore = getDoseRow('Iron').props;

    await pressDose('Zinc');

    expect(getDoseRow('Iron').props).toBe(propsBefore);
  });
});

describe('Take all', () => {
  beforeEach(async () => {
    await renderApp({
      supplements: [buildSupplement({ times: ['07:00', '11:59', '12:00'] })],
    });
    await pressButtons('Take all, Morning');
  });

  it('logs only the slots of its section', () => {
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('is reversed by one Undo', async () => {
    await pressButtons('Undo');

    expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(
      0,
    );
  });
});

it('takes a group without the slot that is planned apart from it', async () => {
  await renderApp({
    supplements: [
      buildSupplement({
        times: ['08:00'],
        nutrients: [buildNutrientAmount('calcium', '500', 'mg')],
      }),
      buildSupplement({ times: ['08:00'] }),
      buildSupplement({
        name: 'Iron',
        times: ['10:00'],
        nutrients: [buildNutrientAmount('iron', '18', 'mg')],
      }),
    ],
  });

  await pressButtons('Take 8:00 AM doses');

  expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(
    /Iron/,
  );
});

it('skips a dose through its accessibility action', async () => {
  await renderApp({ supplements: [buildSupplement({ name: 'Zinc' })] });

  fireEvent(getDoseRow('Zinc'), 'accessibilityAction', {
    nativeEvent: { actionName: 'skip' },
  });
  await advanceTime();

  expect(getDoseRow('Zinc')).toHaveTextContent(/Skipped/);
});
