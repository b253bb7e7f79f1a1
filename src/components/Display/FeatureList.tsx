import type { ReactElement } from 'react';
import { CardList } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

export interface Feature {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function FeatureList({
  features,
}: {
  features: readonly Feature[];
}): ReactElement {
  return (
    <CardList>
      {features.map(({ icon, title, subtitle }) => (
        <ListRow
          key={title}
          leading={<IconTile icon={icon} />}
          title={title}
          subtitle={subtitle}
        />
      ))}
    </CardList>
  );
}
