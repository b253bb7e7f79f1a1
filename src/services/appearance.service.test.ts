import { Appearance } from 'react-native';
import { appearance } from './appearance.service';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'auto'],
] as const)('applies the %s theme as color scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
