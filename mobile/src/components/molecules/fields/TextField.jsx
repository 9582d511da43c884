import { TextInput } from 'react-native-paper';
import { useStyles } from '#hooks/useTheme.js';
import { radius, sizes } from '#themes/layout.js';
import { SheetAwareInput } from '../SheetAwareInput.jsx';
import { FieldFrame } from './FieldFrame.jsx';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const INPUT_PROPS_BY_KIND = {
  text: {},
  multiline: { multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { ...VERBATIM, keyboardType: 'email-address' },
  url: { ...VERBATIM, keyboardType: 'url' },
  phone: { keyboardType: 'phone-pad' },
  integer: { keyboardType: 'number-pad' },
  password: VERBATIM,
};

const renderInput = (props) => <SheetAwareInput {...props} />;

/**
 * `kind` picks the keyboard and capitalization. `suffix` is a unit shown after the text, and `action`
 * (`{ icon, label, onPress }`) a button in its place. Other props go to the native input.
 */
export function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  kind = 'text',
  suffix,
  action,
  style,
  ...inputProps
}) {
  const styles = useStyles(buildStyles);
  const actionIcon = action && (
    <TextInput.Icon
      icon={action.icon}
      accessibilityLabel={action.label}
      onPress={action.onPress}
      forceTextInputFocus={false}
    />
  );

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <TextInput
        mode="outlined"
        aria-label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        error={Boolean(error)}
        right={actionIcon || (suffix && <TextInput.Affix text={suffix} />)}
        render={renderInput}
        outlineStyle={styles.outline}
        style={kind === 'multiline' ? styles.multiline : styles.singleLine}
        contentStyle={kind === 'multiline' && styles.multilineContent}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const buildStyles = (colors) => ({
  outline: { borderRadius: radius.field },
  singleLine: { height: sizes.button, backgroundColor: colors.surface },
  multiline: { backgroundColor: colors.surface },
  multilineContent: { minHeight: 104, paddingTop: 14, paddingBottom: 14, lineHeight: 22 },
});
