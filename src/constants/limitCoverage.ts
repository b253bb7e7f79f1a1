/** What a limit counts, for the nutrients where that is not simply everything. */
export const LIMIT_COVERAGE: Record<string, string> = {
  'vitamin-a':
    'The limit counts only preformed vitamin A (retinol and retinyl esters), from food and supplements. Beta-carotene counts toward your target but not toward the limit.',
  'vitamin-e':
    'The limit counts supplements and fortified food. Synthetic vitamin E (dl-alpha) counts twice its label amount toward the limit, because the label leaves out the half that your body can’t use as a vitamin.',
  folate:
    'Your target is in dietary folate equivalents (DFE), but the limit is in mcg of synthetic folate from supplements and fortified food. 1 mcg of folic acid is 1.7 mcg DFE. Vitasprig counts methylfolate toward the limit too.',
  niacin:
    'The limit counts niacin from supplements and fortified food, whether nicotinic acid or niacinamide. Niacin naturally in food doesn’t count. Europe’s EFSA has one limit for each form: for adults, 10 mg of nicotinic acid and 900 mg of niacinamide.',
  magnesium:
    'The limit counts only supplements and medicines, while the target includes food. That is why the limit can be lower than the target.',
  sodium:
    'Sodium has no upper limit. This is the intake above which less sodium lowers the risk of chronic disease. It includes the salt in food, which adds to this total.',
  caffeine:
    'This is guidance from the European Food Safety Authority (EFSA), not a US upper limit. It covers all caffeine, so coffee, tea and energy drinks add to this total.',
};

export const DEFAULT_LIMIT_COVERAGE =
  'The limit covers food, water and supplements together. Vitasprig counts only supplements, so food adds to this total.';
