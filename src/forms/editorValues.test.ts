import { US_LOCALE } from '../../dev/fakes/locales';
import { parseLabelText } from '../domain/label/labelParser';
import { getParsedLabelValues } from './editorValues';

const context = {
  today: '2027-01-11',
  locale: US_LOCALE,
  defaultTint: 'green',
};

it('prefills a whole stock from servings of a third', () => {
  const label = parseLabelText(
    'Serving size 1/3 tsp\nServings per container 90',
  );

  expect(getParsedLabelValues({ name: '' }, label, context).stockUnits).toBe(
    '30',
  );
});
