import { screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders/supplementBuilders';
import { buildUserData } from '../builders/userDataBuilders';
import { createBackupText } from '../createTestStore';
import { advanceTime, renderApp } from '../renderApp';
import { fillField, getDoseRow, pressButtons } from '../userActions';

const zincData = { supplements: [buildSupplement({ name: 'Zinc' })] };

/** Key derivation runs on a real thread, so this polls without a limit in fake time. */
async function waitForText(text) {
  while (!screen.queryByText(text)) {
    await advanceTime(1);
  }
}

async function enterPasswords(password, repetition) {
  const services = await renderApp(zincData);
  await pressButtons('Settings', 'Back up and restore', 'Back up now');
  await fillField('Password', password);
  await fillField('Password again', repetition);
  await pressButtons('Save backup');
  return services;
}

it('protects a backup with a password that is typed twice', async () => {
  const { fileSystem } = await enterPasswords('green tea 42', 'green tea 42');

  await waitForText('Backup saved');

  expect(
    JSON.parse(fileSystem.savedFiles[0].text).encryption.iterationCount,
  ).toBe(600_000);
});

it.each([
  ['green tea 42', 'green tea 43', 'The two passwords differ.'],
  ['short', 'short', 'Use 8 characters or more.'],
])('answers "%s" and "%s" with "%s"', async (password, repetition, message) => {
  await enterPasswords(password, repetition);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('restores after a wrong password is corrected', async () => {
  const { fileSystem } = await renderApp({ isFirstLaunch: true });
  fileSystem.pickedText = await createBackupText(
    buildUserData(zincData),
    '2027-01-10',
    'green tea 42',
  );
  await pressButtons('Restore from a backup');
  await fillField('Password', 'green tea 43');
  await pressButtons('Open backup');
  await waitForText(/password is wrong/);

  await fillField('Password', 'green tea 42');
  await pressButtons('Open backup');
  await waitForText('Restore this backup?');
  await advanceTime();
  await pressButtons('Restore', 'Not now');

  expect(getDoseRow('Zinc')).toBeOnTheScreen();
});

it('warns before it restores an altered backup', async () => {
  const { fileSystem } = await renderApp({ isFirstLaunch: true });
  fileSystem.pickedText = (
    await createBackupText(buildUserData(zincData), '2027-01-10')
  ).replace('08:00', '09:00');

  await pressButtons('Restore from a backup');

  expect(screen.getByText('This file was altered')).toBeOnTheScreen();
});
