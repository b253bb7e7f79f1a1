import type { PropsWithChildren, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { needsRecount } from '../../forms/editorForm';
import { formatUnitFieldLabel } from '../../helpers/fieldLabel.helper';
import { pluralizeUnitLabel } from '../../helpers/number.helper';
import type { Editor } from '../../hooks/editor/useEditorForm';
import { Section } from '../Display/Section';
import { ControlledTextField } from '../Form/ControlledTextField';
import { FieldRow } from '../Form/FieldRow';
import { LowStockField } from '../Stock/LowStockField';
import { PackFields } from '../Stock/PackFields';

export function StockFields({
  editor,
  children,
}: PropsWithChildren<{ editor: Editor }>): ReactElement {
  const { control } = editor.form;
  const [unit, stockUnits] = useWatch({
    control,
    name: ['content.servingUnitLabel', 'stockUnits'],
  });
  const unitName = formatUnitFieldLabel(unit).toLowerCase();
  const isRecountNeeded = needsRecount(unit, editor.savedValues);
  return (
    <Section title="Stock">
      {children}
      <FieldRow>
        <ControlledTextField
          control={control}
          name="stockUnits"
          label="In stock"
          placeholder={isRecountNeeded ? undefined : 'Optional'}
          inputMode="decimal"
          suffix={stockUnits === '' ? undefined : pluralizeUnitLabel(unit)}
          hint={isRecountNeeded ? `Count it again, in ${unitName}.` : undefined}
        />
        <LowStockField control={control} />
      </FieldRow>
      <PackFields
        control={control}
        unitsName="pack.units"
        priceName="pack.price"
        unitLabel={unit}
      />
    </Section>
  );
}
