import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { barcodeFormSchema } from '../../forms/barcodeForm';
import { createResolver } from '../../forms/formResolver';
import type { Gtin } from '../../types/product.type';
import { Button } from '../Controls/Button';
import { ControlledTextField } from '../Form/ControlledTextField';
import { TitledSheet } from '../Sheet/TitledSheet';

interface BarcodeSheetProps {
  onSubmit: (barcode: Gtin) => void;
  onClose: () => void;
}

export function BarcodeSheet({
  onSubmit,
  onClose,
}: BarcodeSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: createResolver(barcodeFormSchema),
    defaultValues: { barcode: '' },
  });
  const submitBarcode = handleSubmit(({ barcode }) => {
    onClose();
    onSubmit(barcode);
  });
  return (
    <TitledSheet title="Type the number" onClose={onClose}>
      <ControlledTextField
        control={control}
        name="barcode"
        label="Barcode number"
        hint="All the digits under the bars, with the small ones at each end."
        inputMode="numeric"
        autoFocus
      />
      <Button label="Look it up" onPress={submitBarcode} />
    </TitledSheet>
  );
}
