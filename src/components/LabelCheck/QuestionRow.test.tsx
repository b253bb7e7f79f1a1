import { render, screen } from '@testing-library/react-native';
import { US_LOCALE } from '../../../dev/fakes/locales';
import { parseLabelText } from '../../domain/label/labelParser';
import { LocaleContext } from '../../hooks/app/useLocale';
import { QuestionRow } from './QuestionRow';

describe('QuestionRow', () => {
  it.each([
    ['title', 'Zinc 11\u00A0mcg?'],
    ['message', 'The label’s 100% means 11\u00A0mg.'],
    ['answer', 'Keep 11\u00A0mcg'],
  ])('keeps an amount with its unit in the %s', async (_part, expected) => {
    const [question] = parseLabelText('Zinc 11 mcg 100%').questions;

    await render(
      <LocaleContext value={US_LOCALE}>
        <QuestionRow
          question={question}
          answer={null}
          onAnswer={jest.fn()}
          onEnterAnswer={jest.fn()}
        />
      </LocaleContext>,
    );

    expect(
      screen.getByText(expected, { normalizer: text => text }),
    ).toBeOnTheScreen();
  });
});
