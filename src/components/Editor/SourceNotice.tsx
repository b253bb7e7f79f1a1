import type { ReactElement } from 'react';
import { formatDateInSentence } from '../../helpers/date.helper';
import { formatCount, formatList } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectEditDate } from '../../store/selectors/doseSelectors';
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

function EditDateNotice({
  supplementId,
}: {
  supplementId: string;
}): ReactElement {
  const today = useAppSelector(selectToday);
  const editDate = useAppSelector(state => selectEditDate(state, supplementId));
  const reason =
    editDate > today ? ', because you have already logged it today' : '';
  return (
    <Banner
      tone="info"
      message={`Label and schedule changes apply from ${formatDateInSentence(editDate, today)}${reason}. Earlier days stay as they are.`}
    />
  );
}

/** Says where the editor's values came from, or when an edit takes effect. */
export function SourceNotice({
  source,
}: {
  source: EditorSource;
}): ReactElement | null {
  switch (source.kind) {
    case 'custom':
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
    case 'existing':
      return <EditDateNotice supplementId={source.supplementId} />;
  }
}
