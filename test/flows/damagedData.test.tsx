import { screen } from '@testing-library/react-native';
import {
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../builders/supplementBuilders';
import { buildDoseLog } from '../builders/userDataBuilders';
import { createTestServices, readBackupText } from '../createTestStore';
import { launchApp, relaunchApp, renderApp } from '../renderApp';
import {
  getDoseRow,
  openTab,
  pressButtons,
  pressDose,
  selectOption,
} from '../userActions';

const zinc = buildSingleNutrientSupplement('zinc', '15', {
  id: 'zinc',
  name: 'Zinc',
  startDate: '2026-11-01',
  stockUnits: '30',
});
const userData = {
  supplements: [zinc, buildSupplement({ name: 'Iron' })],
  doseLogs: [
    buildDoseLog(zinc, '2026-11-01'),
    buildDoseLog(zinc, '2027-01-10'),
  ],
};

const truncateText = text => text.slice(0, text.length / 2);

async function launchWithDamage(key, damageText = truncateText) {
  const services = await createTestServices(userData);
  const { rows } = services.keyValueStorage;
  rows.set(key, damageText(rows.get(key)));
  const damagedText = rows.get(key);
  return { ...(await launchApp(services)), damagedText };
}

describe.each([
  ['supplement:zinc', 'The label and schedule of Zinc.'],
  ['stock:zinc', 'The stock count of Zinc.'],
  ['history:2027-01', 'The doses of January 2027.'],
])('a truncated %s', (key, expectedName) => {
  it('is named', async () => {
    await launchWithDamage(key);

    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  });

  it('is not asked about again after continuing with the rest', async () => {
    const services = await launchWithDamage(key);

    await pressButtons('Continue with the rest');
    await relaunchApp(services);

    expect(getDoseRow('Iron')).toBeOnTheScreen();
  });

  it('keeps its bytes for the raw export after continuing', async () => {
    const { fileSystem, damagedText } = await launchWithDamage(key);

    await pressButtons(
      'Continue with the rest',
      'Settings',
      'Back up and restore',
      'Export the raw data',
    );

    expect(
      Object.values(JSON.parse(fileSystem.savedFiles[0].text).rows),
    ).toContain(damagedText);
  });
});

it('offers a way out of an unknown nutrient id', async () => {
  await launchWithDamage('supplement:zinc', text =>
    text.replace('"nutrientId":"zinc"', '"nutrientId":"zink"'),
  );

  await pressButtons('Continue with the rest');

  expect(getDoseRow('Iron')).toBeOnTheScreen();
});

describe('with an old month truncated', () => {
  it('a backup holds the rest and names the month', async () => {
    const { fileSystem } = await launchWithDamage('history:2026-11');

    await pressButtons(
      'Settings',
      'Back up and restore',
      'Back up now',
      'Save without a password',
    );

    expect(
      Object.keys(
        (await readBackupText(fileSystem.savedFiles[0].text)).history,
      ),
    ).toEqual(['2027-01']);
    expect(
      screen.getByText('The file lacks the doses of November 2026.'),
    ).toBeOnTheScreen();
  });

  it('the CSV holds the rest and names the month', async () => {
    const { fileSystem } = await launchWithDamage('history:2026-11');

    await pressButtons(
      'Settings',
      'Back up and restore',
      'Export dose history',
    );

    expect(fileSystem.savedFiles[0].text).toMatch(
      /2027-01-10,Zinc.*\r\n2026-11,,missing/,
    );
  });

  it('a day of it can be filled in after continuing without the month', async () => {
    await launchWithDamage('history:2026-11');
    await openTab('History');

    await pressButtons(
      'Previous month',
      'Previous month',
      /November 1,/,
      'Continue without them',
    );
    await pressDose('Zinc');

    expect(getDoseRow('Zinc')).toBeChecked();
  });
});

it('reports a raw export as failed when no row can be read', async () => {
  const services = await createTestServices(userData);
  services.keyValueStorage.failsReads = true;
  await launchApp(services);

  await pressButtons('Export the raw data');

  expect(screen.getByText(/couldn’t be read just now/)).toBeOnTheScreen();
});

it('saves no CSV without a logged dose', async () => {
  const { fileSystem } = await renderApp();

  await pressButtons('Settings', 'Back up and restore', 'Export dose history');

  expect(
    screen.getByText('There are no logged doses to export.'),
  ).toBeOnTheScreen();
  expect(fileSystem.savedFiles).toEqual([]);
});

it('shows unsaved changes on an empty Today', async () => {
  const { keyValueStorage } = await renderApp();
  keyValueStorage.failsWrites = true;

  await pressButtons('Settings');
  await selectOption('Dark');
  await pressButtons('Back');

  expect(
    screen.getByText('Your latest changes aren’t saved'),
  ).toBeOnTheScreen();
});
