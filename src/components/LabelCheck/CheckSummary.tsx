import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { LabelReview } from '../../forms/labelReview';
import { formatServing } from '../../helpers/label.helper';
import { describeProductLabel } from '../../helpers/product.helper';
import { formatCount, joinDetails } from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import type { LabelSource } from '../../types/navigation.type';
import { PressableArea } from '../Controls/PressableArea';
import { AppText, Caption } from '../Display/AppText';
import { SummaryCard } from '../Display/Card';
import { Column, Row } from '../Layout/Flex';

interface CheckSummaryProps {
  review: LabelReview;
  source: LabelSource;
  onViewPhotos: () => void;
}

function describeSource(source: LabelSource): string {
  if (source.kind === 'product') {
    return describeProductLabel(source.product);
  }
  if (source.kind === 'text') {
    return 'From your text';
  }
  const photoCount = source.photos.length;
  return photoCount === 1 ? 'From your photo' : `From ${photoCount} photos`;
}

function describeRows({
  nutrients,
  otherIngredients,
}: LabelReview['label']): string {
  if (nutrients.length > 0) {
    return `${formatCount(nutrients.length, 'nutrient')} read`;
  }
  return otherIngredients.length > 0
    ? `${formatCount(otherIngredients.length, 'ingredient')} read`
    : 'No amounts yet';
}

function describeQuestions(questions: LabelReview['questions']): string {
  const openCount = questions.filter(({ answer }) => !answer).length;
  return openCount > 0
    ? `${formatCount(openCount, 'question needs', 'questions need')} your answer`
    : 'Compare it with your label';
}

export function CheckSummary({
  review: { label, questions },
  source,
  onViewPhotos,
}: CheckSummaryProps): ReactElement {
  const serving = formatServing(label, useLocale());
  const isCompact = useIsCompactLayout();
  const [firstPhoto] = source.kind === 'photos' ? source.photos : [];
  return (
    <SummaryCard>
      <Row gap="card">
        {firstPhoto && !isCompact && (
          <PressableArea aria-label="Enlarge your photo" onPress={onViewPhotos}>
            <Image source={{ uri: firstPhoto.uri }} style={styles.thumbnail} />
          </PressableArea>
        )}
        <Column fills>
          <Caption color="onSummarySecondary">
            {joinDetails([describeSource(source), serving && `in ${serving}`])}
          </Caption>
          <AppText variant="heading" color="onSummary">
            {describeRows(label)}
          </AppText>
          <Caption color="onSummarySecondary">
            {describeQuestions(questions)}
          </Caption>
        </Column>
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 58, height: 76, borderRadius: 8 },
});
