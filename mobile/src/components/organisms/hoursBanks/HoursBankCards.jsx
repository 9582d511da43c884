import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '#hooks/useNow.js';
import { partitionBanks } from '#repositories/customers/hoursBanks.js';
import { ActionButton } from '../../atoms/ActionButton.jsx';
import { Column } from '../../atoms/Column.jsx';
import { HoursBankCard } from './HoursBankCard.jsx';

/** A card for each of `banks` that opens its statement. Expired banks are collapsed while there are others. */
export function HoursBankCards({ banks }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { unexpiredBanks, expiredBanks } = partitionBanks(banks, useToday());
  const isCollapsed = !isExpanded && unexpiredBanks.length > 0 && expiredBanks.length > 0;

  return (
    <Column gap="md">
      {(isCollapsed ? unexpiredBanks : [...unexpiredBanks, ...expiredBanks]).map((bank) => (
        <HoursBankCard
          key={bank.id}
          bank={bank}
          onPress={() => navigation.push('HoursBank', { hoursBankId: bank.id })}
        />
      ))}
      {isCollapsed && (
        <ActionButton
          variant="text"
          label={t('bank.showExpired', { count: expiredBanks.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
