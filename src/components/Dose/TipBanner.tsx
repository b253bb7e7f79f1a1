import type { ReactElement } from 'react';
import { SourceNote } from '../Display/SourceNote';
import { Banner } from '../Feedback/Banner';
import type { TipText } from './tipText';

export function TipBanner({
  label,
  source,
  ...bannerProps
}: TipText): ReactElement {
  return (
    <Banner title={label} {...bannerProps}>
      <SourceNote source={source} />
    </Banner>
  );
}
