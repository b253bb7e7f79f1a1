import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Controls/Button';
import { CardList } from '../../components/Display/Card';
import { IconTile } from '../../components/Display/IconTile';
import { ListRow } from '../../components/Display/ListRow';
import { ControlledTextField } from '../../components/Form/ControlledTextField';
import { DiscardGuard } from '../../components/Form/DiscardGuard';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { createResolver } from '../../forms/formResolver';
import { createLabelTextSchema } from '../../forms/labelTextForm';
import { useLocale } from '../../hooks/app/useLocale';
import type { ScreenProps } from '../../types/navigation.type';

const EXAMPLE_TEXT =
  'Serving Size 2 Capsules\nVitamin C 90 mg\nZinc (as zinc citrate) 11 mg';

export function PasteLabelScreen({
  route,
  navigation,
}: ScreenProps<'PasteLabel'>): ReactElement {
  const locale = useLocale();
  const { control, handleSubmit, formState } = useForm({
    resolver: createResolver(createLabelTextSchema(locale)),
    defaultValues: { label: '' },
  });
  const reviewLabel = handleSubmit(({ label }) =>
    navigation.navigate('LabelCheck', {
      source: { kind: 'text', label },
      ...route.params,
    }),
  );
  return (
    <ScrollScreen
      header={<StackHeader title="Paste a label" />}
      footer={<Button label="Read label" onPress={reviewLabel} />}
      submitCount={formState.submitCount}
    >
      <ControlledTextField
        control={control}
        name="label"
        label="Supplement Facts text"
        placeholder={EXAMPLE_TEXT}
        hint="It is read on this phone, and you check it before saving."
        multiline
        autoCorrect={false}
        style={styles.input}
      />
      <CardList>
        <ListRow
          leading={<IconTile icon="storefront-outline" />}
          title="From a shop page"
          subtitle="Select the whole Supplement Facts table and copy it"
        />
      </CardList>
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  input: { height: 220 },
});
