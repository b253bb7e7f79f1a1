import { screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders/supplementBuilders';
import { relaunchApp, renderApp } from '../renderApp';
import { pressButtons } from '../userActions';

const NOTICE_TEXT = 'Keep your history safe';

const renderWithHistorySince = startDate =>
  renderApp({
    date: '2027-01-11',
    supplements: [buildSupplement({ startDate })],
  });

it('is absent in the first 30 days', async () => {
  await renderWithHistorySince('2027-01-01');

  expect(screen.queryByText(NOTICE_TEXT)).not.toBeOnTheScreen();
});

it('is removed by a backup', async () => {
  await renderWithHistorySince('2026-12-01');

  await pressButtons(
    NOTICE_TEXT,
    'Back up now',
    'Save without a password',
    'Back',
  );

  expect(screen.queryByText(NOTICE_TEXT)).not.toBeOnTheScreen();
});

it('stays dismissed after a relaunch', async () => {
  const services = await renderWithHistorySince('2026-12-01');

  await pressButtons('Dismiss the backup notice');
  await relaunchApp(services);

  expect(screen.queryByText(NOTICE_TEXT)).not.toBeOnTheScreen();
});
