import type { ReactElement } from 'react';
import { Badge } from '../Display/Badge';

export function ShortageBadge({ label }: { label: string }): ReactElement {
  return <Badge label={label} tone="warning" icon="package-variant" />;
}
