import { memo, type ReactElement } from 'react';
import { getRevisionOnDate } from '../../domain/supplements/revisions';
import { formatPortion } from '../../helpers/supplement.helper';
import { useAppSelector, useAppStore } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useDoseActions } from '../../hooks/doses/useDoseActions';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectDoseFindings } from '../../store/selectors/safetySelectors';
import type { Supplement } from '../../types/supplement.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { Button } from '../Controls/Button';
import { ListRow } from '../Display/ListRow';
import { Column, Row } from '../Layout/Flex';

interface AsNeededRowProps {
  supplement: Supplement;
  /** Opens the sheet that asks for the time and amount. */
  onOpen: (supplement: Supplement) => void;
}

/** Logs one serving with one tap, unless that would pass a limit: then the sheet warns first. */
export const AsNeededRow = memo(function AsNeededRow({
  supplement,
  onOpen,
}: AsNeededRowProps): ReactElement {
  const locale = useLocale();
  const store = useAppStore();
  const today = useAppSelector(selectToday);
  const { takeExtraDose } = useDoseActions();

  const revision = getRevisionOnDate(supplement, today);
  const units = revision.servingSize;

  const logServing = (): void => {
    const portion = { supplement, revision, units };
    if (selectDoseFindings(store.getState(), portion, today).length > 0) {
      onOpen(supplement);
      return;
    }

    takeExtraDose(supplement.id, { units });
  };
  return (
    <Row>
      <Column fills>
        <ListRow
          leading={
            <SupplementAvatar form={revision.form} tint={supplement.tint} />
          }
          title={supplement.name}
          subtitle={formatPortion(revision, units, locale)}
          trailing={null}
          onPress={() => onOpen(supplement)}
        />
      </Column>
      <Button
        variant="tonal"
        size="small"
        label="Log"
        accessibilityLabel={`Log ${supplement.name}`}
        onPress={logServing}
      />
    </Row>
  );
});
