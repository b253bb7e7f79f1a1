import { screen } from '@testing-library/react-native';
import {
  buildNutrientAmount,
  buildSupplement,
} from '../builders/supplementBuilders';
import { renderApp } from '../renderApp';
import { getDoseRow, pressButtons } from '../userActions';

describe('the timing planner', () => {
  const calcium = [buildNutrientAmount('calcium', '100', 'mg')];
  const iron = buildSupplement({
    name: 'Iron',
    times: ['08:30'],
    nutrients: [buildNutrientAmount('iron', '18', 'mg')],
  });

  it('applies its plan in one tap', async () => {
    await renderApp({
      supplements: [
        buildSupplement({ times: ['08:00'], nutrients: calcium }),
        iron,
      ],
    });

    await pressButtons('Some doses are close together', 'Use this plan');

    expect(getDoseRow('Iron')).toHaveAccessibleName(
      'Iron, 10:30 AM, 1 capsule · 18 mg',
    );
  });

  it('changes nothing when the user keeps their times', async () => {
    await renderApp({
      supplements: [
        buildSupplement({ times: ['08:00'], nutrients: calcium }),
        iron,
      ],
    });

    await pressButtons('Some doses are close together', 'Keep my times');

    expect(getDoseRow('Iron')).toHaveAccessibleName(/8:30 AM/);
  });

  it('names the conflicts that it cannot resolve', async () => {
    const nutrients = [...calcium, buildNutrientAmount('iron', '1', 'mg')];
    await renderApp({
      supplements: [
        buildSupplement({
          name: 'First',
          times: ['06:00', '09:00', '12:00', '15:00'],
          nutrients,
        }),
        buildSupplement({
          name: 'Second',
          times: ['07:00', '10:00', '13:00', '16:00', '19:00', '22:00'],
          nutrients,
        }),
        buildSupplement({
          name: 'Third',
          times: ['18:00', '21:30'],
          nutrients,
        }),
      ],
    });

    await pressButtons('Some doses are close together');

    expect(screen.getByText('First and Second')).toBeOnTheScreen();
  });
});
