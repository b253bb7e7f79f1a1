import { screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders/supplementBuilders';
import { renderApp, resumeAppAt } from '../renderApp';
import {
  getControl,
  getDoseRow,
  longPressFirstDose,
  openSupplement,
  openTab,
  pickDateTime,
  pressButtons,
  pressControl,
} from '../userActions';

const zinc = buildSupplement({ name: 'Zinc' });
const iron = buildSupplement({ name: 'Iron', times: ['20:00'] });

async function openPauseSheet() {
  const services = await renderApp({ supplements: [zinc, iron] });
  await openSupplement('Zinc');
  await pressButtons('Pause');
  return services;
}

it('pauses several supplements until a date, and resumes them by itself', async () => {
  const services = await openPauseSheet();

  await pickDateTime('Until', '2027-01-15');
  await pressButtons('Include other supplements');
  await pressControl('checkbox', 'Iron');
  await pressButtons('Pause now', 'Back');
  expect(screen.getAllByText('Resumes Jan 16')).toHaveLength(2);

  await openTab('Today');
  await resumeAppAt(services, '2027-01-16', '07:00');
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

it('rejects a pause that ends before it starts', async () => {
  await openPauseSheet();

  await pickDateTime('From', '2027-01-20');
  await pickDateTime('Until', '2027-01-15');

  expect(screen.getByText('This can’t be before the start.')).toBeOnTheScreen();
  expect(getControl('button', 'Plan the pause')).toBeDisabled();
});

it('cancels a planned pause', async () => {
  await openPauseSheet();
  await pickDateTime('From', '2027-01-20');

  await pressButtons('Plan the pause', 'Cancel the pause, from Jan 20');

  expect(screen.queryByText('Planned pause')).toBeNull();
});

it('removes a dose that is not needed today, and restores it with Undo', async () => {
  await renderApp({ supplements: [zinc, iron] });
  await longPressFirstDose(zinc);

  await pressButtons('Not needed today');
  expect(screen.queryByRole('checkbox', { name: 'Zinc' })).toBeNull();

  await pressButtons('Undo');
  expect(getDoseRow('Zinc')).not.toBeChecked();
});
