import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { LinkButton } from '#components/atoms/LinkButton.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { Touchable } from '#components/atoms/Touchable.jsx';
import { BadgeRow } from '#components/molecules/BadgeRow.jsx';
import { RowFigure } from '#components/molecules/RowFigure.jsx';
import { RowFrame } from '#components/molecules/RowFrame.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { useAmountsFormatter } from '#hooks/formatting/useAmountsFormatter.js';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { sizes, spacing } from '#themes/layout.js';
import { BillingLineRow } from './BillingLineRow.jsx';

/** A work order with an amount due. It can be selected for an invoice, and expands to its lines. */
export function BillingCard({ row, isSelected, isExpanded, onToggleSelected, onToggleExpanded }) {
  const { t } = useTranslation('office');
  const { formatDay } = useFormatters();
  const formatAmounts = useAmountsFormatter();
  const navigation = useNavigation();
  const { workOrderId, lines, customerReference } = row;

  const badges = [
    row.status === 'cancelled' && { tone: 'neutral', label: t('terms:value.cancelled') },
    lines.some(({ kind }) => kind === 'billedLabor' || kind === 'billedParts') && {
      tone: 'info',
      label: t('billing.billedBefore'),
    },
    row.hasOverdrawnBank && { tone: 'warning', label: t('billing.overdrawnBank') },
    row.hasZeroRate && { tone: 'warning', label: t('billing.zeroRate') },
  ];

  const checkbox = (
    <Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} color={isSelected ? 'primary' : 'outline'} />
  );

  return (
    <RowGroup>
      <RowFrame role="checkbox" aria-checked={isSelected} leading={checkbox} trailing={null} onPress={onToggleSelected}>
        <Row style={styles.heading}>
          <AppText weight="semibold" numberOfLines={2} style={styles.customer}>
            {row.customerName}
          </AppText>
          <RowFigure value={formatAmounts(row.amountsDue) || t('billing.nothingDue')} />
        </Row>
        <AppText numberOfLines={2}>{row.title}</AppText>
        <AppText variant="small" color="textSecondary">
          {joinDetails(
            row.workOrderNumber,
            formatDay(row.finishedAt),
            customerReference && t('billing.reference', { reference: customerReference }),
          )}
        </AppText>
        <BadgeRow badges={badges} />
      </RowFrame>
      <Row>
        <Touchable aria-expanded={isExpanded} onPress={onToggleExpanded} style={styles.expander}>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          <AppText variant="label" color="textSecondary">
            {t('billing.lineCount', { count: lines.length })}
          </AppText>
        </Touchable>
        <LinkButton label={t('billing.openOrder')} onPress={() => navigation.navigate('WorkOrder', { workOrderId })} />
      </Row>
      {isExpanded && lines.map((line) => <BillingLineRow key={`${line.kind}:${line.id}`} line={line} />)}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  customer: { flex: 1, minWidth: 0 },
  expander: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
