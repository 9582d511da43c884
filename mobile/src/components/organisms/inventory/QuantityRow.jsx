import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { IconButton } from '#components/atoms/IconButton.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { Stepper } from '#components/molecules/Stepper.jsx';
import { spacing } from '#themes/layout.js';

function QuantityInput({ name, field: { value, onChange, error }, initialQuantity = '1', max }) {
  const { t } = useTranslation('inventory');
  if (value === undefined) {
    return (
      <IconButton isTinted icon="plus" label={t('addNamed', { name })} onPress={() => onChange(initialQuantity)} />
    );
  }
  return (
    <Stepper label={t('quantityOf', { name })} value={value} onChange={onChange} max={max} hasError={Boolean(error)} />
  );
}

/**
 * A part with the stepper of the form's `field`, or a plus button that starts it at `initialQuantity`. `control`
 * replaces both. When space is short the stepper moves below the name. `children` go below the row.
 */
export function QuantityRow({ title, subtitle, field, initialQuantity, max, control, children }) {
  return (
    <Column gap="sm" style={styles.row}>
      <Row isWrapping style={styles.line}>
        <View style={styles.texts}>
          <AppText weight="medium">{title}</AppText>
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {control || <QuantityInput name={title} field={field} initialQuantity={initialQuantity} max={max} />}
      </Row>
      {Boolean(field.error) && <InlineMessage tone="error" message={field.error} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  line: { justifyContent: 'flex-end' },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
