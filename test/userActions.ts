import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import type { Supplement } from '../src/types/supplement.type';
import { advanceTime } from './renderApp';

type Name = string | RegExp;

/** The last match, since a sheet's controls follow those of its screen. */
export function getControl(role: string, name: Name) {
  return screen.getAllByRole(role, { name }).at(-1)!;
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(getControl(role, name));
  await advanceTime();
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

/** Two taps with no time between them. */
export async function doubleTapButton(name: Name) {
  fireEvent.press(getControl('button', name));
  await pressButtons(name);
}

export async function toggleSwitch(name: Name) {
  const control = getControl('switch', name);
  fireEvent(control, 'valueChange', !control.props.value);
  await advanceTime();
}

export const openTab = (name: string) => pressControl('button', name);

export const selectOption = (name: Name) => pressControl('radio', name);

export const getDoseRow = (supplementName: string) =>
  getControl('checkbox', supplementName);

export const pressDose = (supplementName: string) =>
  pressControl('checkbox', supplementName);

export async function longPressFirstDose(supplement: Supplement) {
  const slotId = supplement.revisions[0]!.schedule!.doseSlots[0]!.id;
  act(() => fireGestureHandler(getByGestureTestId(`longPress:${slotId}`)));
  await advanceTime();
}

export function getField(label: string) {
  return screen.getAllByLabelText(label).at(-1)!;
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(getField(label), text);
  await advanceTime();
}

/** `value` is `yyyy-MM-dd` or `HH:mm`. */
export async function pickDateTime(label: string, value: string) {
  await pressButtons(new RegExp(`^${label}, `));
  await fillField(`${label} picker`, value);
}

export async function openCustomEditor(name: string) {
  await pressButtons('Add a supplement', 'Custom supplement');
  await fillField('Name', name);
}

export async function addNutrientRow(
  nutrientName: string,
  amount: string,
  unit?: string,
) {
  await pressButtons('Add nutrient');
  await pressControl('checkbox', nutrientName);
  await pressButtons('Add 1 nutrient');
  await fillField(`${nutrientName} amount`, amount);
  if (unit) {
    await pressButtons(new RegExp(`^${nutrientName} unit`));
    await selectOption(unit);
  }
}

export async function openSupplement(name: string) {
  await openTab('Supplements');
  await pressButtons(name);
}

export async function openNutrient(name: string) {
  await openTab('Nutrients');
  await pressButtons(name);
}

/** The taps of `performActions`. Typing takes one to focus, and a system picker two: the value and its confirmation. */
export async function countTaps(performActions: () => Promise<void>) {
  const press = jest.spyOn(fireEvent, 'press');
  const { changeText } = fireEvent;
  let inputTapCount = 0;
  const changeTextSpy = jest
    .spyOn(fireEvent, 'changeText')
    .mockImplementation((field, text) => {
      inputTapCount += screen.queryAllByLabelText(/ picker$/).includes(field)
        ? 2
        : 1;
      return changeText(field, text);
    });
  try {
    await performActions();
    return press.mock.calls.length + inputTapCount;
  } finally {
    press.mockRestore();
    changeTextSpy.mockRestore();
  }
}
