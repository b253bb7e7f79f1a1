import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TINT_COLORS } from '../../constants/colors';
import { RADII, SIZES } from '../../constants/dimensions';
import type { EditorControl } from '../../forms/editorForm';
import { capitalizeText } from '../../helpers/text.helper';
import { TINTS } from '../../types/supplement.type';
import { PressableArea } from '../Controls/PressableArea';
import { Icon } from '../Display/Icon';
import { Section } from '../Display/Section';
import { ControlledTextField } from '../Form/ControlledTextField';
import { Field } from '../Form/Field';
import { Column, Row } from '../Layout/Flex';

function TintField({ control }: { control: EditorControl }): ReactElement {
  const { field } = useController({ control, name: 'tint' });
  return (
    <Field label="Color">
      <Row role="radiogroup" aria-label="Color" wraps gap="none">
        {TINTS.map(tint => (
          <PressableArea
            key={tint}
            role="radio"
            aria-label={capitalizeText(tint)}
            aria-checked={tint === field.value}
            onPress={() => field.onChange(tint)}
            style={styles.touchTarget}
          >
            <Column
              fills
              align="center"
              justify="center"
              style={[
                styles.swatch,
                { backgroundColor: TINT_COLORS[tint].strong },
              ]}
            >
              {tint === field.value && (
                <Icon name="check-bold" color="white" size={18} />
              )}
            </Column>
          </PressableArea>
        ))}
      </Row>
    </Field>
  );
}

export const PreferencesSection = memo(function PreferencesSection({
  control,
}: {
  control: EditorControl;
}): ReactElement {
  return (
    <Section title="More">
      <TintField control={control} />
      <ControlledTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
    </Section>
  );
});

const styles = StyleSheet.create({
  touchTarget: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 5,
  },
  swatch: { borderRadius: RADII.full },
});
