import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { MissingRecordScreen } from '#components/organisms/MissingRecordScreen.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useSession } from '#hooks/useSession.js';
import { SignatureFormScreen } from './SignatureFormScreen.jsx';

/** It stays open after the save, because the customer holds the phone and the work order's tabs show prices. */
export function SignatureScreen({ navigation, route }) {
  const { t } = useTranslation('signature');
  const { database } = useSession().syncClient;
  // The row is read once, so that a reassignment does not remove the pad while the customer signs.
  const [workOrder] = useState(() => database.getRow('workOrder', route.params.workOrderId));
  const [isSaved, setIsSaved] = useState(false);

  if (!workOrder) return <MissingRecordScreen entity="workOrder" />;
  if (!isSaved) return <SignatureFormScreen workOrder={workOrder} onSaved={() => setIsSaved(true)} />;
  return (
    <Screen
      isModal
      hasBanner={false}
      title={t('title')}
      subtitle={workOrder.number}
      primaryAction={{ label: t('backToWorkOrder'), onPress: () => navigation.goBack() }}
    >
      <ScrollContent>
        <EmptyState icon="check-decagram-outline" title={t('saved')} message={t('returnDevice')} />
      </ScrollContent>
    </Screen>
  );
}
