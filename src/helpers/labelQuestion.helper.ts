import { getNutrient } from '../domain/nutrients/nutrients';
import type {
  AmountAnswer,
  AmountQuestion,
  AmountQuestionReason,
  LabelAnswer,
  LabelQuestion,
  NutrientAnswer,
} from '../types/label.type';
import type { LocaleSettings } from '../types/services.type';
import type { NutrientAmount } from '../types/supplement.type';
import { formatServing, toLabelLine } from './label.helper';
import { formatLabelAmount, formatNumber } from './number.helper';
import { joinDetails } from './text.helper';

interface QuestionText {
  title: string;
  message: string;
}

const REASON_MESSAGES: Record<AmountQuestionReason, string> = {
  percentMismatch: 'This doesn’t match the percentage beside it.',
  secondUnitMismatch: 'The two amounts on this line don’t agree.',
  implausibleAmount: 'That is unusual for one serving.',
  unclearLine: 'This line wasn’t clear.',
  multiplePanels:
    'Your photo shows more than one panel. Choose the amount from the one you use.',
  conflictingRows: 'It is listed more than once. What is the total?',
  compoundWeight:
    'This may be the weight of the whole compound, of which the nutrient is only a part.',
};

/** "Copper 0.5 mg". */
function formatNutrientRow(
  row: NutrientAmount,
  locale: LocaleSettings,
): string {
  const { name, amountText } = toLabelLine(row, locale);
  return `${name} ${amountText}`;
}

function findReading(
  { answers }: AmountQuestion,
  kind: NutrientAnswer['kind'],
): NutrientAmount | undefined {
  return answers
    .filter(answer => 'nutrient' in answer)
    .find(answer => answer.kind === kind)?.nutrient;
}

function formatAmountTitle(
  question: AmountQuestion,
  locale: LocaleSettings,
): string {
  const { reason, nutrientId, lineText } = question;
  if (reason === 'conflictingRows' && nutrientId) {
    return getNutrient(nutrientId).name;
  }
  const printed = findReading(question, 'printed');
  const isAboutOneAmount =
    reason === 'percentMismatch' || reason === 'implausibleAmount';
  return printed && isAboutOneAmount
    ? `${formatNutrientRow(printed, locale)}?`
    : `“${lineText}”`;
}

function formatAmountMessage(
  question: AmountQuestion,
  locale: LocaleSettings,
): string {
  const { reason, percent } = question;
  const likely = findReading(question, 'likely');
  return reason === 'percentMismatch' && percent && likely
    ? `The label’s ${formatNumber(percent, locale)}% means ${formatLabelAmount(likely.amount, likely.unit, locale)}.`
    : REASON_MESSAGES[reason];
}

export function describeQuestion(
  question: LabelQuestion,
  locale: LocaleSettings,
): QuestionText {
  switch (question.kind) {
    case 'amount':
      return {
        title: formatAmountTitle(question, locale),
        message: formatAmountMessage(question, locale),
      };
    case 'column':
      return {
        title: 'Which column is yours?',
        message: 'The label gives more than one set of amounts.',
      };
    case 'servingBasis':
      return {
        title: 'What is one serving?',
        message:
          'Choose what the label’s amounts are for. Every total depends on it.',
      };
  }
}

/** "0.5 mg", "Keep 0.5 mcg", "Leave out". */
export function formatAmountAnswer(
  answer: AmountAnswer,
  locale: LocaleSettings,
): string {
  if (answer.kind === 'omit') {
    return 'Leave out';
  }
  if (answer.kind === 'ingredient') {
    return 'List it, don’t count it';
  }
  const amountText = formatLabelAmount(
    answer.nutrient.amount,
    answer.nutrient.unit,
    locale,
  );
  return answer.kind === 'printed' ? `Keep ${amountText}` : amountText;
}

/** Names the nutrient where the question's line may not: "Selenium 55 mcg". */
export function formatAnswer(
  question: LabelQuestion,
  answer: LabelAnswer,
  locale: LocaleSettings,
): string {
  if (answer.kind === 'servingBasis') {
    return (
      formatServing(answer, locale) ?? formatNumber(answer.servingSize, locale)
    );
  }
  if (answer.kind === 'column') {
    const answerIndex = question.answers.findIndex(option => option === answer);
    const [firstRow] = answer.label.nutrients;
    return joinDetails([
      `Column ${answerIndex + 1}`,
      formatServing(answer.label, locale),
      firstRow && formatNutrientRow(firstRow, locale),
    ]);
  }
  const namedNutrientId =
    question.kind === 'amount' &&
    !['unclearLine', 'multiplePanels', 'compoundWeight'].includes(
      question.reason,
    )
      ? question.nutrientId
      : null;
  return 'nutrient' in answer && answer.nutrient.nutrientId !== namedNutrientId
    ? formatNutrientRow(answer.nutrient, locale)
    : formatAmountAnswer(answer, locale);
}
