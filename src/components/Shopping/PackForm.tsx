import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { createResolver } from '../../forms/formResolver';
import { createPackSchema, toPackValues } from '../../forms/packForm';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectStock } from '../../store/selectors/baseSelectors';
import { packChanged } from '../../store/slices/stocksSlice';
import type { Pack } from '../../types/stock.type';
import type { Supplement } from '../../types/supplement.type';
import { Button } from '../Controls/Button';
import { PackFields } from '../Stock/PackFields';

interface PackFormProps {
  supplement: Supplement;
  onFinish: () => void;
}

export function PackForm({
  supplement,
  onFinish,
}: PackFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const savedPack = useAppSelector(
    state => selectStock(state, supplement.id)?.pack,
  );
  const { control, handleSubmit } = useForm({
    resolver: createResolver(z.object({ pack: createPackSchema(locale) })),
    defaultValues: { pack: toPackValues(savedPack, locale) },
  });
  const savePack = ({ pack }: { pack: Pack | null }): void => {
    dispatch(packChanged({ supplementId: supplement.id, pack }));
    onFinish();
  };
  return (
    <>
      <PackFields
        control={control}
        unitsName="pack.units"
        priceName="pack.price"
        unitLabel={getLatestRevision(supplement).servingUnitLabel}
      />
      <Button label="Save" onPress={handleSubmit(savePack)} />
      <Button variant="text" label="Cancel" onPress={onFinish} />
    </>
  );
}
