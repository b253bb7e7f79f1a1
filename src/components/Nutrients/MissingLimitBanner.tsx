import type { ReactElement } from 'react';
import { formatNameInSentence } from '../../helpers/nutrient.helper';
import { formatList } from '../../helpers/text.helper';
import type { NutrientReference } from '../../types/nutrient.type';
import { Banner } from '../Feedback/Banner';

/** Cautions about those of `references` for which only other adults have a limit. */
export function MissingLimitBanner({
  references,
}: {
  references: readonly NutrientReference[];
}): ReactElement | null {
  const names = references
    .filter(({ hasLimitForOthers }) => hasLimitForOthers)
    .map(({ nutrient }) => formatNameInSentence(nutrient));
  return names.length > 0 ? (
    <Banner
      tone="warning"
      title="No limit is set for your group"
      message={`Other adults have one for ${formatList(names)}, so ask a clinician what amount is right for you.`}
    />
  ) : null;
}
