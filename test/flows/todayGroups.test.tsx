import { screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders/supplementBuilders';
import { buildDoseLog } from '../builders/userDataBuilders';
import { renderApp, resumeAppAt } from '../renderApp';
import { openTab, pressButtons, pressDose } from '../userActions';

it.each([
  ['07:59', null],
  ['08:59', 'Due now'],
  ['10:05', '2 h ago'],
])('at %s marks the 08:00 group with %s', async (time, expectedText) => {
  await renderApp({ time, supplements: [buildSupplement()] });

  expect(
    screen.queryAllByText(/Due now|h ago/).at(-1)?.props.children ?? null,
  ).toBe(expectedText);
});

it('shows a neutral message when every dose is skipped', async () => {
  const supplement = buildSupplement();

  await renderApp({
    supplements: [supplement],
    doseLogs: [buildDoseLog(supplement, '2027-01-11', { status: 'skipped' })],
  });

  expect(screen.getByText('Nothing left to log today')).toBeOnTheScreen();
});

describe('after the first of two groups of three is taken', () => {
  const countRows = () => screen.getAllByRole('checkbox').length;

  async function takeFirstGroup() {
    const supplements = ['First', 'Second', 'Third'].map(name =>
      buildSupplement({ name, times: ['08:00', '20:00'] }),
    );
    const services = await renderApp({ time: '08:00', supplements });
    await pressButtons('Take all, 8:00 AM');
    return services;
  }

  it('no row is removed', async () => {
    await takeFirstGroup();

    expect(countRows()).toBe(6);
  });

  it('the group collapses when the tab is opened again', async () => {
    await takeFirstGroup();

    await openTab('Nutrients');
    await openTab('Today');

    expect(countRows()).toBe(3);
  });

  it('the group collapses when the app returns to the foreground', async () => {
    await resumeAppAt(await takeFirstGroup(), '2027-01-11', '19:00');

    expect(countRows()).toBe(3);
  });

  it('Earlier today expands it again', async () => {
    await resumeAppAt(await takeFirstGroup(), '2027-01-11', '19:00');

    await pressButtons('Earlier today');

    expect(countRows()).toBe(6);
  });
});

it('asks whether the date is right after a clock that was ahead is corrected', async () => {
  const services = await renderApp({
    date: '2031-01-01',
    supplements: [buildSupplement({ name: 'Zinc' })],
  });
  await pressDose('Zinc');

  await resumeAppAt(services, '2027-01-11', '09:00');

  expect(screen.getByText('Is today January 11, 2027?')).toBeOnTheScreen();
});

it('does not offer to confirm a date before the app existed', async () => {
  const services = await renderApp({
    supplements: [buildSupplement({ name: 'Zinc' })],
  });
  await pressDose('Zinc');

  await resumeAppAt(services, '2020-01-01', '09:00');

  expect(screen.getByText(/date can’t be right/)).toBeOnTheScreen();
  expect(screen.queryByText('Yes, the date is right')).not.toBeOnTheScreen();
});
