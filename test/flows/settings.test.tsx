import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import {
  fillField,
  getControl,
  pressButtons,
  selectOption,
} from '../userActions';

describe('the dark theme', () => {
  it('recolors the text', async () => {
    await renderApp();
    await pressButtons('Settings');

    await selectOption('Dark');

    expect(getControl('heading', 'Settings')).toHaveStyle({ color: '#F1F5F9' });
  });

  it('is passed on to native dialogs', async () => {
    const { appliedThemes } = await renderApp({ profile: { theme: 'dark' } });

    expect(appliedThemes.at(-1)).toBe('dark');
  });
});

it.each(['', 'delete', 'DELET'])(
  'does not delete all data after "%s"',
  async confirmation => {
    await renderApp();
    await pressButtons('Settings', 'Delete all data');

    await fillField('Type DELETE to confirm', confirmation);

    expect(getControl('button', 'Delete everything')).toBeDisabled();
  },
);

it('says that deleting all data removes the medicine list', async () => {
  await renderApp();

  await pressButtons('Settings', 'Delete all data');

  expect(screen.getByText(/^This removes .*medicine list/)).toBeOnTheScreen();
});
