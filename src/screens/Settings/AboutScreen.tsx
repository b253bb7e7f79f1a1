import type { ReactElement } from 'react';
import { TextCard } from '../../components/Display/TextCard';
import { Banner } from '../../components/Feedback/Banner';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import {
  DISCLAIMER,
  INTERACTION_SOURCE,
  REFERENCE_SOURCE,
} from '../../constants/legalText';

export function AboutScreen(): ReactElement {
  return (
    <ScrollScreen header={<StackHeader title="About Vitasprig" />}>
      <Banner
        tone="info"
        icon="stethoscope"
        title="Not medical advice"
        message={DISCLAIMER}
      />
      <TextCard title="Targets and limits" text={REFERENCE_SOURCE} />
      <TextCard title="Medicines" text={INTERACTION_SOURCE} />
      <TextCard
        title="What is counted"
        text="Totals cover only the supplements you enter. Food, drinks and medicines aren’t counted, so a total below a limit doesn’t show that your whole intake is below it."
      />
      <TextCard
        title="Products and barcodes"
        text="Branded products come from the Dietary Supplement Label Database of the NIH Office of Dietary Supplements, which is in the public domain and stored in this app. It holds US labels as they were printed when recorded, so compare them with your bottle. NIH has not tested the products and does not endorse Vitasprig."
      />
      <TextCard
        title="The catalog, tips and warnings"
        text="Catalog amounts are typical ones, so check your own label. They are the most common on real labels, where there are enough of those. The other amounts, the tips and the warnings were written by an AI model and have not been reviewed by a clinician. Each tip and warning names the body or study behind it."
      />
      <TextCard
        title="Your privacy"
        text="There is no account, cloud, analytics or advertising. Your data leaves this phone only in a report, backup or spreadsheet that you export. The app store is contacted only about your purchase."
      />
      <TextCard
        title="Credits"
        text="Set in Literata, by TypeTogether, under the SIL Open Font License. Icons are Material Design Icons, by Pictogrammers, under the Apache License 2.0."
      />
    </ScrollScreen>
  );
}
