import { combineLabels } from './combineLabels';
import { parseLabelText } from './labelParser';

function combineTexts(firstText, secondText) {
  return combineLabels(parseLabelText(firstText), parseLabelText(secondText));
}

describe('combineLabels', () => {
  it('counts a row of both labels once', () => {
    expect(
      combineTexts(
        'Iron 9 mg\nZinc 5 mg\nHops 20 mg',
        'Zinc 5 mg\nCopper 1 mg\nHops 20 mg',
      ),
    ).toMatchObject({
      nutrients: [{ amount: '9' }, { amount: '5' }, { amount: '1' }],
      otherIngredients: [{ name: 'Hops' }],
    });
  });

  it('takes the serving from the label that states it', () => {
    expect(
      combineTexts('Iron 9 mg', 'Serving size 2 tablets').servingSize,
    ).toBe('2');
  });

  it('asks when the servings differ', () => {
    expect(
      combineTexts('Serving size 2 tablets', 'Serving size 3 tablets'),
    ).toMatchObject({
      servingSize: null,
      questions: [{ kind: 'servingBasis' }],
    });
  });

  it('asks when two unconfirmed amounts differ', () => {
    expect(combineTexts('Zinc 15 mg', 'Zinc 45 mg')).toMatchObject({
      nutrients: [],
      questions: [{ reason: 'conflictingRows' }],
    });
  });

  it('prefers a confirmed amount', () => {
    expect(
      combineTexts('Zinc 41 mg', 'Zinc 11 mg 100%').nutrients,
    ).toMatchObject([{ amount: '11' }]);
  });

  it('drops a question that a confirmed row answers', () => {
    expect(
      combineTexts('Copper 0.5 mcg 56%', 'Copper 0.5 mg 56%').questions,
    ).toEqual([]);
  });

  it('keeps a contradiction that the other label does not show', () => {
    expect(combineTexts('Thiamin 12 mg 100%', 'Thiamin 12 mg')).toMatchObject({
      nutrients: [],
      questions: [{ reason: 'percentMismatch' }],
    });
  });

  it('asks once which column applies', () => {
    const { questions } = combineTexts('Zinc 5 mg 10 mg', 'Iron 2 mg 4 mg');

    expect(questions).toHaveLength(1);
    expect(questions[0].answers[1].label.nutrients).toMatchObject([
      { amount: '10' },
      { amount: '4' },
    ]);
  });
});
