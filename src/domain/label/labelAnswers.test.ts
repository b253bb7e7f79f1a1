import { applyLabelAnswer } from './labelAnswers';
import { parseLabelText } from './labelParser';

function answerFirstQuestion(text, answerIndex) {
  const label = parseLabelText(text);
  const [{ id, answers }] = label.questions;
  return applyLabelAnswer(label, id, answers.at(answerIndex));
}

describe('applyLabelAnswer', () => {
  it('adds the chosen reading', () => {
    expect(answerFirstQuestion('Copper 0.5 mcg 56%', 0)).toMatchObject({
      nutrients: [{ amount: '0.5', unit: 'mg' }],
      questions: [],
    });
  });

  it('adds nothing for an omitted line', () => {
    expect(answerFirstQuestion('Copper 0.5 mcg 56%', -1)).toEqual(
      parseLabelText(''),
    );
  });

  it('keeps a compound as an ingredient', () => {
    expect(answerFirstQuestion('Zinc picolinate 50 mg', -2)).toMatchObject({
      nutrients: [],
      otherIngredients: [{ name: 'Zinc picolinate', amount: '50' }],
    });
  });

  it('sets the chosen serving', () => {
    expect(
      answerFirstQuestion('Serving size 1-2 capsules\nZinc 10 mg', 1),
    ).toMatchObject({ servingSize: '2', nutrients: [{ amount: '10' }] });
  });

  it.each([
    'Per tablet\tPer 3 tablets',
    '1 Tablet 3 Tablets',
    'Serving size 1 tablet (children); 3 tablets (adults)',
  ])(
    'takes the serving and amounts of the second column under "%s"',
    heading => {
      expect(
        answerFirstQuestion(`${heading}\nZinc 5 mg 15 mg\nHops 10 mg 30 mg`, 1),
      ).toMatchObject({
        servingSize: '3',
        nutrients: [{ amount: '15' }],
        otherIngredients: [{ amount: '30' }],
        questions: [],
      });
    },
  );

  it('adds the questions of the chosen column', () => {
    expect(
      answerFirstQuestion('Zinc 5 mg 15 mg\nIron 2 mg 6 mg\nCopper 1 mg', 1)
        .questions,
    ).toMatchObject([{ nutrientId: 'copper' }]);
  });

  it('ignores a repeated answer', () => {
    const label = parseLabelText('Zinc picolinate 50 mg');
    const [{ id, answers }] = label.questions;
    const answeredLabel = applyLabelAnswer(label, id, answers.at(-2));

    expect(applyLabelAnswer(answeredLabel, id, answers.at(-2))).toBe(
      answeredLabel,
    );
  });
});
