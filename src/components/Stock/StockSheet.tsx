import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getDefaultRefillUnits } from '../../domain/stock/stockCounts';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { createResolver } from '../../forms/formResolver';
import { toFieldText } from '../../forms/numberFields';
import {
  createRefillSchema,
  createStockCountSchema,
} from '../../forms/stockForm';
import { formatUnits, pluralizeUnitLabel } from '../../helpers/number.helper';
import { showChangeFailedToast, showToast } from '../../helpers/toast.helper';
import { useAppDispatch } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useRunOnce } from '../../hooks/common/useRunOnce';
import {
  recountStock,
  refillStock,
  type RefillChange,
} from '../../store/thunks/stockThunks';
import type { Decimal } from '../../types/primitive.type';
import type { Stock } from '../../types/stock.type';
import type { Supplement } from '../../types/supplement.type';
import { Button } from '../Controls/Button';
import { SupplementHeading } from '../Dose/SupplementHeading';
import { ControlledTextField } from '../Form/ControlledTextField';
import { Sheet } from '../Sheet/Sheet';

const MODES = {
  refill: {
    fieldLabel: 'Amount to add',
    buttonLabel: 'Add to stock',
    outcome: 'added',
  },
  recount: {
    fieldLabel: 'Amount you have now',
    buttonLabel: 'Save count',
    outcome: 'in stock',
  },
};

export type StockSheetMode = keyof typeof MODES;

interface StockSheetProps {
  mode: StockSheetMode;
  /** Replaces the default amount of a refill. */
  suggestedUnits?: Decimal | null;
  supplement: Supplement;
  stock: Stock;
  onRefilled?: (refill: RefillChange) => void;
  onClose: () => void;
}

export function StockSheet({
  mode,
  suggestedUnits,
  supplement,
  stock,
  onRefilled,
  onClose,
}: StockSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { fieldLabel, buttonLabel, outcome } = MODES[mode];
  const { form, servingUnitLabel } = getLatestRevision(supplement);
  const { stockUnits } = stock;
  const isRefill = mode === 'refill';
  const unitsSchema = isRefill
    ? createRefillSchema(stockUnits ?? '0', locale)
    : createStockCountSchema(locale);
  const { control, handleSubmit } = useForm({
    resolver: createResolver(z.object({ units: unitsSchema })),
    defaultValues: {
      units: toFieldText(
        isRefill
          ? (suggestedUnits ?? getDefaultRefillUnits(supplement, stock))
          : stockUnits,
        locale,
      ),
    },
  });

  const saveUnits = (units: Decimal): Promise<unknown> =>
    isRefill
      ? dispatch(refillStock(supplement.id, units)).then(onRefilled)
      : dispatch(recountStock(supplement.id, units));
  const submitUnits = useRunOnce(({ units }: { units: Decimal }) => {
    onClose();
    saveUnits(units).then(
      () =>
        showToast({
          message: `${formatUnits(units, servingUnitLabel, locale)} ${outcome}`,
        }),
      showChangeFailedToast,
    );
  });
  const subtitle =
    stockUnits === null
      ? 'Stock isn’t counted yet'
      : `${formatUnits(stockUnits, servingUnitLabel, locale)} in stock`;
  return (
    <Sheet accessibilityLabel={supplement.name} onClose={onClose}>
      <SupplementHeading
        supplement={supplement}
        form={form}
        subtitle={subtitle}
      />
      <ControlledTextField
        control={control}
        name="units"
        label={fieldLabel}
        suffix={pluralizeUnitLabel(servingUnitLabel)}
        inputMode="decimal"
        selectTextOnFocus
      />
      <Button label={buttonLabel} onPress={handleSubmit(submitUnits)} />
    </Sheet>
  );
}
