import { useMemo } from 'react';
import { createCurrency, type Currency } from '../../helpers/currency.helper';
import { useLocale } from './useLocale';

export function useCurrency(): Currency {
  const locale = useLocale();
  return useMemo(() => createCurrency(locale), [locale]);
}
