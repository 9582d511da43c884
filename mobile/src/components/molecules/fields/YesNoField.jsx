import { useTranslation } from 'react-i18next';
import { useStyles } from '#hooks/useTheme.js';
import { radius, sizes } from '#themes/layout.js';
import { AppText } from '../../atoms/AppText.jsx';
import { Row } from '../../atoms/Row.jsx';
import { Touchable } from '../../atoms/Touchable.jsx';
import { FieldFrame } from './FieldFrame.jsx';

/** True, false, or null while unanswered. Tapping the chosen answer clears it. */
export function YesNoField({ label, hint, error, value, onChange, 'aria-label': name = label }) {
  const { t } = useTranslation('terms');
  const styles = useStyles(buildStyles);

  function renderOption(option, text) {
    const isChecked = value === option;
    return (
      <Touchable
        role="radio"
        aria-checked={isChecked}
        onPress={() => onChange(isChecked ? null : option)}
        style={[styles.option, isChecked && styles.checked]}
      >
        <AppText weight="medium" color={isChecked ? 'onPrimary' : 'text'}>
          {text}
        </AppText>
      </Touchable>
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row role="radiogroup" aria-label={name}>
        {renderOption(true, t('yes'))}
        {renderOption(false, t('no'))}
      </Row>
    </FieldFrame>
  );
}

const buildStyles = (colors) => ({
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
