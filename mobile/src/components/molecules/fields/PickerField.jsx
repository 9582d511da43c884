import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../atoms/IconButton.jsx';
import { Touchable } from '../../atoms/Touchable.jsx';
import { FieldBox } from './FieldBox.jsx';
import { FieldFrame } from './FieldFrame.jsx';

/** A field that shows `text` and opens a picker when pressed. With `onClear`, a filled one can be emptied. */
export function PickerField({
  label,
  hint,
  error,
  text,
  placeholder,
  icon = 'chevron-down',
  disabled,
  onPress,
  onClear,
  style,
  'aria-label': name = label,
}) {
  const { t } = useTranslation();
  const canClear = Boolean(text && onClear && !disabled);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={styles.container}>
        <Touchable aria-label={name} aria-valuetext={text ?? undefined} disabled={disabled} onPress={onPress}>
          <FieldBox
            text={text}
            placeholder={placeholder ?? t('form.choose')}
            icon={canClear ? null : icon}
            hasError={Boolean(error)}
            disabled={disabled}
          />
        </Touchable>
        {canClear && (
          <View style={styles.clearButton}>
            <IconButton icon="close" color="textSecondary" label={t('form.clear', { label: name })} onPress={onClear} />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  clearButton: { position: 'absolute', right: 0 },
});
