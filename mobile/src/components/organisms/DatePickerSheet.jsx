import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useAdapters } from '#hooks/useEnvironment.js';
import { useAppTheme } from '#hooks/useTheme.js';
import { ActionButton } from '../atoms/ActionButton.jsx';
import { Sheet } from './Sheet.jsx';

/** The platform's picker for `mode` date or time. Closes with the chosen Date. */
export function DatePickerSheet({ title, mode, initialDate, onClose }) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { colors, isDark } = useAppTheme();
  const { Picker, isDialog } = useAdapters().datePicker;
  const [date, setDate] = useState(initialDate);

  if (isDialog) return <Picker mode={mode} value={initialDate} onChange={onClose} onDismiss={() => onClose()} />;
  return (
    <Sheet title={title} onDismiss={onClose} canSwipeDown={false}>
      <View style={styles.picker}>
        <Picker
          mode={mode}
          value={date}
          locale={locale}
          isDark={isDark}
          accentColor={colors.primary}
          onChange={setDate}
        />
      </View>
      <ActionButton label={t('done')} onPress={() => onClose(date)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
