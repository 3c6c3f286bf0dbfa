import { changeCurrency } from '@/lib/db/currency';
import { createSettings, getSettings, setTaxYearStart } from '@/lib/db/settings';

import { useRead } from './use-read';
import { useWrite } from './use-write';

export const useSettings = () => useRead(['settings'], getSettings);

export const useCreateSettings = () => useWrite(createSettings);

export const useTaxYearStartMonth = () => useSettings()?.taxYearStartMonth ?? 1;

export const useSetTaxYearStart = () => useWrite(setTaxYearStart);

export const useChangeCurrency = () => useWrite(changeCurrency);
