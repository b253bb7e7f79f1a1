import isDeepEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import type { ReviewQuestion } from '../../forms/labelReview';
import {
  describeQuestion,
  formatAnswer,
} from '../../helpers/labelQuestion.helper';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import type { LabelAnswer } from '../../types/label.type';
import { Chip } from '../Controls/Chip';
import { AppText, Caption } from '../Display/AppText';
import { IconTile } from '../Display/IconTile';
import { Field } from '../Form/Field';
import { Column, Row } from '../Layout/Flex';

interface QuestionRowProps extends ReviewQuestion {
  error?: string;
  onAnswer: (answer: LabelAnswer) => void;
  onEnterAnswer: () => void;
}

export function QuestionRow({
  question,
  answer,
  error,
  onAnswer,
  onEnterAnswer,
}: QuestionRowProps): ReactElement {
  const locale = useLocale();
  const isCompact = useIsCompactLayout();
  const { title, message } = describeQuestion(question, locale);
  const selectedOption = question.answers.find(option =>
    isDeepEqual(option, answer),
  );
  const enteredAnswer = selectedOption ? null : answer;
  const formatChipLabel = (option: LabelAnswer): string =>
    insertNonBreakingSpaces(formatAnswer(question, option, locale));
  return (
    <Row align="flex-start" style={styles.row}>
      {!isCompact && (
        <View>
          <IconTile
            icon={answer ? 'check' : 'help-circle-outline'}
            tone={answer ? 'action' : 'warning'}
          />
        </View>
      )}
      <Column fills>
        <AppText variant="bodyStrong" numberOfLines={4}>
          {insertNonBreakingSpaces(title)}
        </AppText>
        <Caption>{insertNonBreakingSpaces(message)}</Caption>
        <Field error={error}>
          <Row
            role="radiogroup"
            aria-label={title}
            wraps
            gap="xs"
            rowGap="none"
            style={styles.options}
          >
            {question.answers.map((option, index) => (
              <Chip
                key={index}
                role="radio"
                label={formatChipLabel(option)}
                isSelected={option === selectedOption}
                onPress={() => onAnswer(option)}
              />
            ))}
            {question.kind !== 'column' && (
              <Chip
                role="radio"
                label={
                  enteredAnswer ? formatChipLabel(enteredAnswer) : 'Other…'
                }
                isSelected={enteredAnswer !== null}
                onPress={onEnterAnswer}
              />
            )}
          </Row>
        </Field>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.card, paddingBottom: SPACING.xs },
  options: { marginTop: 4 },
});
