import type { ReactElement } from 'react';
import { SPACING } from '../../constants/dimensions';
import { isZero } from '../../domain/common/decimal';
import { listDates } from '../../domain/common/localDate';
import type { WeekRow } from '../../domain/planning/weekPlan';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { formatWeekday } from '../../helpers/date.helper';
import { formatNumber } from '../../helpers/number.helper';
import {
  describeWeekShortage,
  formatRowTimes,
} from '../../helpers/organizer.helper';
import { formatStockUnits } from '../../helpers/supplement.helper';
import { useLocale } from '../../hooks/app/useLocale';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import type { DateRange, Decimal } from '../../types/primitive.type';
import { DoseFormArtwork } from '../Artwork/DoseFormArtwork';
import { AppText, Caption, LimitedFontScale } from '../Display/AppText';
import { Column, Row, SpacedRow } from '../Layout/Flex';
import { ShortageBadge } from './ShortageBadge';

const CELL_GAP = 4;

/** The two-letter weekday names above the cells of a grid. */
export function WeekdayHeader({ range }: { range: DateRange }): ReactElement {
  const styles = useStyles();
  return (
    <LimitedFontScale>
      <Row aria-hidden style={[styles.cells, styles.header]}>
        {listDates(range).map(date => (
          <Column key={date} fills>
            <Caption variant="captionStrong" align="center">
              {formatWeekday(date).slice(0, 2)}
            </Caption>
          </Column>
        ))}
      </Row>
    </LimitedFontScale>
  );
}

function Cell({ units }: { units: Decimal }): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const isEmpty = isZero(units);
  return (
    <Column
      fills
      justify="center"
      style={[styles.cell, isEmpty && styles.emptyCell]}
    >
      <AppText
        variant="captionStrong"
        color={isEmpty ? 'textSecondary' : 'action'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {isEmpty ? '·' : formatNumber(units, locale)}
      </AppText>
    </Column>
  );
}

export function WeekGridRow({ row }: { row: WeekRow }): ReactElement {
  const { supplement, cells, units, shortage } = row;
  const styles = useStyles();
  const locale = useLocale();
  const isCompact = useIsCompactLayout();
  const cellTexts = cells
    .filter(cell => !isZero(cell.units))
    .map(
      cell => `${formatWeekday(cell.date)} ${formatNumber(cell.units, locale)}`,
    );
  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        {!isCompact && (
          <DoseFormArtwork
            form={getLatestRevision(supplement).form}
            tint={supplement.tint}
            size={28}
          />
        )}
        <Column fills>
          <AppText variant="bodyStrong">{supplement.name}</AppText>
          <SpacedRow>
            <Caption>{formatRowTimes(row, locale)}</Caption>
            <Caption>{formatStockUnits(units, supplement, locale)}</Caption>
          </SpacedRow>
        </Column>
      </Row>
      <LimitedFontScale>
        <Row
          accessible
          role="img"
          aria-label={`${supplement.name}: ${cellTexts.join(', ')}`}
          style={styles.cells}
        >
          {cells.map(cell => (
            <Cell key={cell.date} units={cell.units} />
          ))}
        </Row>
      </LimitedFontScale>
      {shortage && (
        <Row>
          <ShortageBadge label={describeWeekShortage(shortage, locale)} />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { paddingVertical: SPACING.sm },
  row: { paddingTop: SPACING.sm, paddingBottom: SPACING.card },

  cells: { columnGap: CELL_GAP },
  cell: {
    minHeight: 32,
    borderRadius: 8,
    backgroundColor: colors.actionContainer,
  },
  emptyCell: { backgroundColor: colors.track },
}));
