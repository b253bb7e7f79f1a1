import { buildNutrientAmount } from '../../test/builders/supplementBuilders';
import { addAnswer, NO_LABEL_EDITS, reviewLabel } from './labelReview';

const buildLabel = overrides => ({
  servingSize: '1',
  servingUnitLabel: 'gummy',
  servingsPerContainer: null,
  nutrients: [],
  confirmedNutrientIds: [],
  otherIngredients: [],
  questions: [],
  unparsedLines: [],
  ...overrides,
});

const buildZincQuestion = amount => ({
  kind: 'amount',
  id: 'zinc',
  reason: 'unclearLine',
  lineText: `Zinc ${amount}`,
  nutrientId: 'zinc',
  percent: null,
  answers: [
    { kind: 'likely', nutrient: buildNutrientAmount('zinc', amount, 'mg') },
    { kind: 'omit' },
  ],
});

describe('a column question', () => {
  const zincQuestions = [buildZincQuestion('2'), buildZincQuestion('4')];
  const columnQuestion = {
    kind: 'column',
    id: 'column',
    answers: zincQuestions.map(question => ({
      kind: 'column',
      label: buildLabel({ questions: [question] }),
    })),
  };
  const label = buildLabel({
    servingSize: null,
    servingUnitLabel: null,
    questions: [columnQuestion],
  });
  const selectColumn = (edits, index) =>
    addAnswer(edits, columnQuestion, columnQuestion.answers[index]);

  it('defers the serving question', () => {
    expect(reviewLabel(label, NO_LABEL_EDITS).questions).toEqual([
      { question: columnQuestion, answer: null },
    ]);
  });

  it('is followed by the questions of the selected column', () => {
    const { questions } = reviewLabel(label, selectColumn(NO_LABEL_EDITS, 1));

    expect(questions[1].question.lineText).toBe('Zinc 4');
  });

  it('applies no answer from another column', () => {
    const edits = addAnswer(
      selectColumn(NO_LABEL_EDITS, 0),
      zincQuestions[0],
      zincQuestions[0].answers[0],
    );

    expect(reviewLabel(label, selectColumn(edits, 1)).label.nutrients).toEqual(
      [],
    );
  });
});

it('prefers an answer to an earlier edit of the same nutrient', () => {
  const question = buildZincQuestion('2');
  const edits = {
    ...NO_LABEL_EDITS,
    nutrients: { zinc: buildNutrientAmount('zinc', '9', 'mg') },
  };

  const { label } = reviewLabel(
    buildLabel({ questions: [question] }),
    addAnswer(edits, question, question.answers[0]),
  );

  expect(label.nutrients).toMatchObject([{ amount: '2' }]);
});

it('preserves the index of an edited row', () => {
  const nutrients = [
    buildNutrientAmount('zinc', '2', 'mg'),
    buildNutrientAmount('iron', '3', 'mg'),
  ];
  const edits = {
    ...NO_LABEL_EDITS,
    nutrients: { zinc: buildNutrientAmount('zinc', '9', 'mg') },
  };

  const { label } = reviewLabel(buildLabel({ nutrients }), edits);

  expect(label.nutrients.map(({ amount }) => amount)).toEqual(['9', '3']);
});

it('offers only the known size when the serving unit is missing', () => {
  const label = buildLabel({ servingSize: '3', servingUnitLabel: null });

  const [{ question }] = reviewLabel(label, NO_LABEL_EDITS).questions;

  expect(question.answers.map(({ servingSize }) => servingSize)).toEqual([
    '3',
    '3',
    '3',
    '3',
  ]);
});
