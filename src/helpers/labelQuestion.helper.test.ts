import { US_LOCALE } from '../../dev/fakes/locales';
import { parseRows } from '../../test/labelPhotoBuilders';
import { describeQuestion, formatAnswer } from './labelQuestion.helper';

describe('a question about a photo of two panels', () => {
  const [question] = parseRows(
    'Supplement Facts',
    'Iron     9 mg     50%',
    'Supplement Facts',
    'Iron    18 mg    100%',
  ).questions;

  it('says that the photo shows more than one panel', () => {
    expect(describeQuestion(question, US_LOCALE).message).toMatch(
      /^Your photo shows more than one panel\./,
    );
  });

  it('offers the amount of each panel', () => {
    expect(
      question.answers.map(answer => formatAnswer(question, answer, US_LOCALE)),
    ).toEqual(expect.arrayContaining(['Iron 9 mg', 'Iron 18 mg']));
  });
});
