import type { Decimal } from './primitive.type';
import type {
  NutrientAmount,
  OtherIngredient,
  ServingUnitLabel,
} from './supplement.type';

export interface RecognizedWord {
  text: string;
  /** Left, top, right and bottom, in pixels. */
  box: readonly number[];
}

/**
 * One line of text recognition output. Run Tesseract in sparse text mode (PSM 11):
 * its block modes lose most rows of a tilted table with rules.
 */
export interface RecognizedLine {
  text: string;
  /** The x and y of four corners in pixels, clockwise from the text's top left. */
  corners: readonly number[];
  words: readonly RecognizedWord[];
}

/** Null means that the label does not say. */
export interface LabelServing {
  servingSize: Decimal | null;
  servingUnitLabel: ServingUnitLabel | null;
}

/** What was read from a label. Amounts are per serving. */
export interface ParsedLabel extends LabelServing {
  servingsPerContainer: Decimal | null;
  /**
   * The rows accepted without a question, at most one per nutrient. A vitamin E
   * row has `eForm: null` when the label does not name the form.
   */
  nutrients: NutrientAmount[];
  /** The `nutrients` that agree with their percentage or with a second unit. */
  confirmedNutrientIds: string[];
  otherIngredients: OtherIngredient[];
  /** Unanswered questions, in the order in which to ask them. */
  questions: LabelQuestion[];
  /** Text that gave neither a row nor a question, such as directions. */
  unparsedLines: string[];
}

/**
 * `likely` is the parser's best reading, `printed` the amount as it was read,
 * `alternative` any further reading, and `entered` an amount from the user.
 */
export interface NutrientAnswer {
  kind: 'likely' | 'printed' | 'alternative' | 'entered';
  nutrient: NutrientAmount;
}

/** Keeps the line as an ingredient that is not summed. */
export interface IngredientAnswer {
  kind: 'ingredient';
  ingredient: OtherIngredient;
}

/** Leaves the line out. */
export interface OmitAnswer {
  kind: 'omit';
}

export interface ColumnAnswer {
  kind: 'column';
  /** The label as read from this column, with its serving and its own questions. */
  label: ParsedLabel;
}

/** States the serving that the label's amounts describe. */
export interface ServingBasisAnswer extends LabelServing {
  kind: 'servingBasis';
  servingSize: Decimal;
}

export type AmountAnswer = NutrientAnswer | IngredientAnswer | OmitAnswer;
export type LabelAnswer = AmountAnswer | ColumnAnswer | ServingBasisAnswer;

export type AmountQuestionReason =
  /** The amount contradicts `percent`. */
  | 'percentMismatch'
  /** The amount contradicts its second unit: `125 mcg (500 IU)`. */
  | 'secondUnitMismatch'
  /** The amount is far outside the range of one serving. */
  | 'implausibleAmount'
  /** The name, number or unit is illegible or has several readings. */
  | 'unclearLine'
  /** The photo shows several panels, so the line may describe another product or serving. */
  | 'multiplePanels'
  /** Several rows, or two photos, give different amounts of the nutrient. */
  | 'conflictingRows'
  /** The amount may be a compound's weight: `Zinc picolinate 50 mg`. */
  | 'compoundWeight';

export interface AmountQuestion {
  kind: 'amount';
  /** Unique within a label, and unchanged by the answers to other questions. */
  id: string;
  reason: AmountQuestionReason;
  /** The line as it was read. Empty for a typed amount. */
  lineText: string;
  /** Null when the name was not recognized. */
  nutrientId: string | null;
  /** The line's percentage of the daily value. */
  percent: Decimal | null;
  /** Most likely first. The last is always `omit`, and may be the only one. */
  answers: AmountAnswer[];
}

/** Which amount column applies. Answers are in the label's order, left to right. */
export interface ColumnQuestion {
  kind: 'column';
  id: string;
  answers: ColumnAnswer[];
}

/** Which serving the amounts describe: `Serving size: 1-2 capsules`. */
export interface ServingBasisQuestion {
  kind: 'servingBasis';
  id: string;
  answers: ServingBasisAnswer[];
}

export type LabelQuestion =
  AmountQuestion | ColumnQuestion | ServingBasisQuestion;
