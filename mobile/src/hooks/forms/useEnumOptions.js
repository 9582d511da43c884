import { useTranslation } from 'react-i18next';

/** Returns `[{ value, label }]` for the domain's enum `values`. */
export function useEnumOptions(values) {
  const { t } = useTranslation('terms');
  return values.map((value) => ({ value, label: t(`value.${value}`) }));
}
