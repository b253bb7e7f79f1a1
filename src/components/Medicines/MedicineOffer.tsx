import type { ReactElement } from 'react';
import { capitalizeText } from '../../helpers/text.helper';
import { Banner } from '../Feedback/Banner';

/** Offers to list as a medicine what is being entered as a supplement. */
export function MedicineOffer({
  name,
  onAccept,
}: {
  name: string;
  onAccept: () => void;
}): ReactElement {
  return (
    <Banner
      tone="info"
      icon="prescription"
      title="Add it as a medicine instead?"
      message={`${capitalizeText(name)} is a medicine. In your list of medicines, your supplements are checked against it.`}
      onPress={onAccept}
    />
  );
}
