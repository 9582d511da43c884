import { getBankBalance } from '@wrenchbook/domain/hoursBanks/hoursBankCharges.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Badge } from '#components/atoms/Badge.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { ProgressBar } from '#components/atoms/ProgressBar.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useToday } from '#hooks/useNow.js';
import { isBankExpired, isBankOverdrawn } from '#repositories/customers/hoursBanks.js';
import { spacing } from '#themes/layout.js';

/** The balance and expiry of an hours bank. */
export function HoursBankCard({ bank, onPress }) {
  const { t } = useTranslation('customers');
  const { formatNumber, formatQuantity, formatShortDate } = useFormatters();
  const isExpired = isBankExpired(bank, useToday());
  const isOverdrawn = isBankOverdrawn(bank);
  const balance = getBankBalance(bank);
  const expiryText = bank.expiresOn
    ? t(isExpired ? 'bank.expiredOn' : 'bank.expiresOn', { date: formatShortDate(bank.expiresOn) })
    : t('bank.noExpiry');

  return (
    <Panel onPress={onPress}>
      <Row isWrapping style={styles.header}>
        <AppText variant="label" color="textSecondary">
          {t('terms:entity.hoursBank')}
        </AppText>
        <AppText variant="small" color={isExpired ? 'error' : 'textSecondary'}>
          {expiryText}
        </AppText>
      </Row>
      <Row isWrapping style={styles.balance}>
        <AppText variant="headline" color={isOverdrawn ? 'error' : 'text'}>
          {formatQuantity(balance, 'h')}{' '}
          <AppText color="textSecondary">
            {t(isExpired ? 'bank.unusedOf' : 'bank.leftOf', { total: formatNumber(bank.purchasedHours) })}
          </AppText>
        </AppText>
        {isOverdrawn && <Badge tone="error" icon="alert-outline" label={t('bank.overdrawn')} />}
      </Row>
      <ProgressBar
        segments={[
          { fraction: balance.toNumber() / Number(bank.purchasedHours), color: isExpired ? 'outline' : 'primary' },
        ]}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', rowGap: 0, marginBottom: -spacing.xs },
  balance: { justifyContent: 'space-between' },
});
