import { useNavigation } from '@react-navigation/native';
import { calculateOrderTotal } from '@wrenchbook/domain/purchasing/calculateOrderTotal.js';
import { isPlaced } from '@wrenchbook/domain/purchasing/isPlaced.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { ProgressBar } from '#components/atoms/ProgressBar.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowFigure } from '#components/molecules/RowFigure.jsx';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { spacing } from '#themes/layout.js';
import { OrderLineSheet } from './OrderLineSheet.jsx';

/** One result of `useOrderLines`. It opens its editor while `isEditable`, and its part otherwise. */
export function OrderLineRow({ entry, purchaseOrder, isEditable, hasCosts }) {
  const { line, part, numbers } = entry;
  const { t } = useTranslation('purchasing');
  const { formatAmount, formatPartQuantity } = usePartFormatters();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const ordered = formatPartQuantity(line.qtyOrdered, part.unit);

  return (
    <ListRow
      title={part.name}
      subtitle={numbers}
      trailing={<RowFigure value={ordered} caption={hasCosts && formatAmount(calculateOrderTotal([line]))} />}
      onPress={() =>
        isEditable ? showOverlay(OrderLineSheet, entry) : navigation.navigate('Part', { partId: part.id })
      }
    >
      {isPlaced(purchaseOrder) && (
        <Column gap="xs" style={styles.progress}>
          <ProgressBar segments={[{ fraction: line.qtyReceived / line.qtyOrdered, color: 'success' }]} />
          <AppText variant="small" color="textSecondary">
            {t('lines.received', { received: formatPartQuantity(line.qtyReceived), ordered })}
          </AppText>
        </Column>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.sm, maxWidth: 200 } });
