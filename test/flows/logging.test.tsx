import { fireEvent, screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders/supplementBuilders';
import { advanceTime, relaunchApp, renderApp } from '../renderApp';
import {
  getControl,
  getDoseRow,
  pressButtons,
  pressDose,
} from '../userActions';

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
      supplements: [
        buildSupplement({ times: ['06:30', '08:00'] }),
        buildSupplement({ times: ['06:30'] }),
      ],
      time: '06:31',
    });
    await pressButtons('Take all, 6:30 AM');
  });

  it('logs only the slots of its time', () => {
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('is reversed by one Undo', async () => {
    await pressButtons('Undo');

    expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(
      0,
    );
  });
});

describe('a second tap within 400 ms', () => {
  async function tapControl(control, pageY) {
    fireEvent.press(control, { nativeEvent: { pageX: 200, pageY } });
    await advanceTime(150);
  }

  beforeEach(() =>
    renderApp({
      supplements: [
        buildSupplement({ name: 'Zinc' }),
        buildSupplement({ name: 'Iron' }),
      ],
    }),
  );

  it('does not reach the row that was behind Undo', async () => {
    await pressDose('Zinc');

    await tapControl(getControl('button', 'Undo'), 700);
    await tapControl(getDoseRow('Iron'), 703);

    expect(getDoseRow('Iron')).not.toBeChecked();
  });

  it('logs the adjacent row', async () => {
    await tapControl(getDoseRow('Zinc'), 400);
    await tapControl(getDoseRow('Iron'), 466);

    expect(getDoseRow('Iron')).toBeChecked();
  });
});

it('skips a dose through its accessibility action', async () => {
  await renderApp({ supplements: [buildSupplement({ name: 'Zinc' })] });

  fireEvent(getDoseRow('Zinc'), 'accessibilityAction', {
    nativeEvent: { actionName: 'skip' },
  });
  await advanceTime();

  expect(getDoseRow('Zinc')).toHaveTextContent(/Skipped/);
});
