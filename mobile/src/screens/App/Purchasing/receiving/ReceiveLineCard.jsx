import { getRemainingQuantity } from '@wrenchbook/domain/purchasing/purchaseOrderValues.js';
import { serializeQuantity } from '@wrenchbook/domain/values/decimals.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { ProgressBar } from '#components/atoms/ProgressBar.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { QuantityRow } from '#components/organisms/inventory/QuantityRow.jsx';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { parseTypedQuantity } from '#hooks/forms/parseTypedQuantity.js';
import { joinDetails } from '#i18n/joinDetails.js';

/** One result of `useOrderLines`, with the form's quantity `field` and the progress that this delivery makes. */
export function ReceiveLineCard({ entry: { line, part, numbers }, field }) {
  const { t } = useTranslation('purchasing');
  const { formatPartQuantity } = usePartFormatters();
  const remainingQuantity = getRemainingQuantity(line);
  const figures = {
    received: formatPartQuantity(line.qtyReceived),
    ordered: formatPartQuantity(line.qtyOrdered, part.unit),
  };

  if (remainingQuantity.eq(0) && !field.error) {
    return (
      <RowGroup>
        <ListRow
          title={part.name}
          subtitle={joinDetails(part.sku, t('lines.received', figures))}
          trailing={<Icon name="check-circle" color="success" />}
        />
      </RowGroup>
    );
  }

  const quantity = parseTypedQuantity(field.value);
  const shortfall = remainingQuantity.minus(quantity.gt(0) ? quantity : 0);
  const isExcess = shortfall.lt(0);
  const segments = [
    { fraction: line.qtyReceived / line.qtyOrdered, color: 'success' },
    { fraction: quantity.toNumber() / line.qtyOrdered, color: isExcess ? 'error' : 'accent' },
  ];

  function describeOutcome() {
    if (shortfall.eq(0)) return t('receive.completes');
    return t(isExcess ? 'receive.excess' : 'receive.toCome', {
      quantity: formatPartQuantity(shortfall.abs(), part.unit),
    });
  }

  return (
    <RowGroup>
      <QuantityRow
        title={part.name}
        subtitle={numbers}
        field={{ ...field, value: field.value ?? '0' }}
        max={serializeQuantity(remainingQuantity)}
      >
        <ProgressBar segments={segments} />
        <Row isWrapping style={styles.captions}>
          <AppText variant="small" color="textSecondary">
            {t('receive.before', figures)}
          </AppText>
          <AppText variant="small" color={isExcess ? 'error' : 'textSecondary'}>
            {describeOutcome()}
          </AppText>
        </Row>
      </QuantityRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ captions: { justifyContent: 'space-between', rowGap: 0 } });
