import type { ReactElement } from 'react';
import { Banner } from '../Feedback/Banner';

export function CoverageNote(): ReactElement {
  return (
    <Banner
      tone="info"
      title="No warning doesn’t mean safe"
      message="The check covers common, published interactions. A pharmacist can check the rest."
    />
  );
}
