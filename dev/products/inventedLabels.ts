import { FERNHILL_LABELS } from './fernhillLabels';
import { HERB_AND_SPORT_LABELS } from './herbAndSportLabels';
import { NUTRIENT_LABELS } from './nutrientLabels';

/** Their barcodes start with 4, which GS1 reserves for use within a company. */
export const INVENTED_LABELS = [
  ...FERNHILL_LABELS,
  ...NUTRIENT_LABELS,
  ...HERB_AND_SPORT_LABELS,
];
