import type { ReactElement } from 'react';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import type { SafetyFinding } from '../../types/finding.type';
import type { Portion } from '../../types/timing.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { Icon } from '../Display/Icon';
import { IconTile } from '../Display/IconTile';
import { Row } from '../Layout/Flex';
import { getFindingStyle, getFindingTone } from './findingStyles';

const TILE_SIZE = 56;

function ProductTile({ portion }: { portion: Portion }): ReactElement {
  return (
    <SupplementAvatar
      form={portion.revision.form}
      tint={portion.supplement.tint}
      size={TILE_SIZE}
    />
  );
}

/** The two things that a finding sets against each other, else the icon of its kind. */
export function FindingArtwork({
  finding,
}: {
  finding: SafetyFinding;
}): ReactElement {
  const isCompact = useIsCompactLayout();
  const [first, second] = finding.portions;
  const isPair = finding.kind === 'medicine' || finding.kind === 'timing';
  if (!first || !isPair || isCompact) {
    return <IconTile {...getFindingStyle(finding)} size="large" />;
  }
  return (
    <Row justify="center" gap="card">
      <ProductTile portion={first} />
      <Icon name="swap-horizontal" color="textSecondary" size={26} />
      {second ? (
        <ProductTile portion={second} />
      ) : (
        <IconTile
          icon="prescription"
          tone={getFindingTone(finding)}
          size="medium"
        />
      )}
    </Row>
  );
}
