import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useHasRoute } from '#hooks/routing/useHasRoute.js';
import { useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';

/** The customer and branch of `equipment`. It opens the customer for the roles that have that screen. */
export function OwnerRow({ equipment }) {
  const { t } = useTranslation('equipment');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const hasRoute = useHasRoute();
  const { ownership, saleDate, customerId } = equipment;
  const customer = useRow('customer', customerId);
  const branch = useRow('branch', equipment.branchId);
  if (!customer)
    return <DetailRow icon="domain" label={t('terms:field.ownership')} value={t(`terms:value.${ownership}`)} />;

  return (
    <DetailRow
      icon="domain"
      label={ownership === 'sold' && saleDate ? t('soldOnTo', { date: formatDate(saleDate) }) : t(`owner.${ownership}`)}
      value={joinDetails(customer.name, branch?.name)}
      onPress={hasRoute('Customer') ? () => navigation.push('Customer', { customerId }) : undefined}
    />
  );
}
