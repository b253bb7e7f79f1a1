import type { ReactElement } from 'react';
import { Banner } from '../Feedback/Banner';

export function ShareFailedBanner(): ReactElement {
  return (
    <Banner
      tone="danger"
      title="The report couldn’t be shared"
      message="Please try again."
    />
  );
}
