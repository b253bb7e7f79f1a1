import type { ReactElement } from 'react';
import { formatCount, formatList } from '../../helpers/text.helper';
import type { ParsedLabel } from '../../types/label.type';
import type { EditorSource } from '../../types/navigation.type';
import { Caption } from '../Display/AppText';
import { Banner } from '../Feedback/Banner';

function ParsedLabelNotice({ label }: { label: ParsedLabel }): ReactElement {
  const {
    nutrients,
    otherIngredients,
    unparsedLines,
    servingSize,
    servingUnitLabel,
  } = label;
  const counts = [
    formatCount(nutrients.length, 'nutrient'),
    formatCount(otherIngredients.length, 'other ingredient'),
  ].filter(count => !count.startsWith('0'));
  return (
    <>
      <Banner
        tone="info"
        title={`Found ${formatList(counts)}`}
        message="Check them against your label before you save."
      />
      {(servingSize === null || servingUnitLabel === null) && (
        <Banner
          tone="warning"
          title="Check the serving size"
          message="It couldn’t be read, and every total depends on it."
        />
      )}
      {unparsedLines.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unparsedLines.length, 'line')} to check`}
          message="These aren’t counted in your totals. Add any nutrient among them by hand."
        >
          <Caption selectable variant="captionStrong" color="warning">
            {unparsedLines.join('\n')}
          </Caption>
        </Banner>
      )}
    </>
  );
}

/** Says where the editor's values came from. */
export function SourceNotice({
  source,
}: {
  source: EditorSource;
}): ReactElement | null {
  switch (source.kind) {
    case 'custom':
    case 'existing':
      return null;
    case 'catalog':
      return (
        <Banner
          tone="info"
          message="These are typical amounts. Check them against your own label."
        />
      );
    case 'label':
      return <ParsedLabelNotice label={source.label} />;
  }
}
