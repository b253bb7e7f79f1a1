import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/dimensions';
import {
  formatServing,
  listLabelLines,
  type LabelRows,
} from '../../helpers/label.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { LabelServing } from '../../types/label.type';
import { LinkButton } from '../Controls/LinkButton';
import { PressableArea } from '../Controls/PressableArea';
import { AppText } from '../Display/AppText';
import { CardList } from '../Display/Card';
import { Icon } from '../Display/Icon';
import { ListRow } from '../Display/ListRow';
import { SpacedRow } from '../Layout/Flex';
import { AmountRow } from './AmountRow';

const PREVIEW_ROW_COUNT = 3;

interface LabelCardProps {
  label: LabelServing & LabelRows;
  /** Where the amounts came from. */
  sourceText?: string;
  onEdit: () => void;
}

/** A collapsed label: its serving and its first rows. */
export function LabelCard({
  label,
  sourceText,
  onEdit,
}: LabelCardProps): ReactElement {
  const locale = useLocale();
  const lines = listLabelLines(label, locale);
  const rowNoun =
    label.otherIngredients.length > 0 ? 'ingredients' : 'nutrients';
  return (
    <CardList>
      <ListRow
        title={`In ${formatServing(label, locale) ?? 'each serving'}`}
        subtitle={sourceText}
        trailing={
          <LinkButton
            label="Edit"
            accessibilityLabel="Edit label"
            onPress={onEdit}
          />
        }
      />
      {lines.slice(0, PREVIEW_ROW_COUNT).map((line, index) => (
        <AmountRow key={index} {...line} />
      ))}
      {lines.length > PREVIEW_ROW_COUNT && (
        <PressableArea onPress={onEdit}>
          <SpacedRow style={styles.link}>
            <AppText variant="bodyStrong" color="action">
              All {lines.length} {rowNoun}
            </AppText>
            <Icon name="chevron-right" />
          </SpacedRow>
        </PressableArea>
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZES.touchTarget,
    alignContent: 'center',
    paddingVertical: SPACING.xs,
  },
});
