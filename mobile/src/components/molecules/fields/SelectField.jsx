import { useTranslation } from 'react-i18next';
import { useAdapters } from '#hooks/useEnvironment.js';
import { useAppTheme } from '#hooks/useTheme.js';
import { FieldBox } from './FieldBox.jsx';
import { FieldFrame } from './FieldFrame.jsx';

/** A choice from the platform's own picker. `options` is `[{ value, label }]`; `isClearable` allows no choice. */
export function SelectField({
  label,
  hint,
  error,
  value,
  onChange,
  options,
  isClearable = false,
  'aria-label': name = label,
}) {
  const { t } = useTranslation();
  const { isDark } = useAppTheme();
  const { ChoicePicker } = useAdapters();
  const text = options.find((option) => option.value === value)?.label;

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChoicePicker
        label={name}
        options={options}
        value={value ?? null}
        onChange={onChange}
        emptyLabel={isClearable || !text ? t('form.choose') : null}
        doneLabel={t('done')}
        isDark={isDark}
      >
        <FieldBox text={text} placeholder={t('form.choose')} icon="chevron-down" hasError={Boolean(error)} />
      </ChoicePicker>
    </FieldFrame>
  );
}
