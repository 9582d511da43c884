import { useNavigation } from '@react-navigation/native';
import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { SegmentedControl } from '#components/molecules/SegmentedControl.jsx';
import { ArchivedMessage } from '#components/organisms/ArchivedMessage.jsx';
import { AttachmentsSection } from '#components/organisms/attachments/AttachmentsSection.jsx';
import { MissingRecordScreen } from '#components/organisms/MissingRecordScreen.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useDetailActions } from '#components/organisms/useDetailActions.js';
import { useRemovalActions } from '#components/organisms/useRemovalActions.js';
import { useEquipmentHistory } from '#hooks/equipment/useEquipmentHistory.js';
import { useCloseDetail } from '#hooks/routing/useCloseDetail.js';
import { useAttachments } from '#hooks/useAttachments.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { useNewWorkAction } from '#hooks/workOrders/useNewWorkAction.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { EquipmentHistory } from '../history/EquipmentHistory.jsx';
import { MaintenanceSection } from '../maintenance/MaintenanceSection.jsx';
import { CoverageRow } from './CoverageRow.jsx';
import { EquipmentFacts } from './EquipmentFacts.jsx';
import { OwnerRow } from './OwnerRow.jsx';

export function EquipmentDetail({ equipment }) {
  const { t } = useTranslation('equipment');
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const [view, setView] = useState('history');
  const equipmentId = equipment.id;
  const title = getEquipmentTitle(equipment);
  const { entries, olderPages } = useEquipmentHistory(equipmentId);
  const { photos, documents } = useAttachments(equipmentId);
  const newWorkAction = useNewWorkAction({ equipmentId });
  const canEdit = canWrite(role, 'equipment', 'update');
  const menuActions = useRemovalActions('equipment', equipment, {
    name: title,
    deleteMessage: t('deleteMessage'),
    inUseErrorCode: entries.length > 0 ? 'record_in_use' : undefined,
    onDeleted: useCloseDetail(),
  });
  const actions = useDetailActions({
    title,
    menuActions,
    onEdit: canEdit ? () => navigation.push('EquipmentForm', { equipmentId }) : undefined,
  });
  const viewOptions = [
    { value: 'history', label: t('tab.history', { count: entries.length }) + (olderPages.hasNextPage ? '+' : '') },
    { value: 'files', label: t('tab.files', { count: photos.length + documents.length }) },
    { value: 'details', label: t('tab.details') },
  ];

  return (
    <Screen
      title={title}
      subtitle={joinDetails(t('workOrders:serial', { serial: equipment.serial }), equipment.name && equipment.model)}
      actions={actions}
      primaryAction={equipment.archivedAt ? null : newWorkAction}
    >
      <ScrollContent isRefreshable>
        <ArchivedMessage entity="equipment" row={equipment} message={t('customers:archivedMessage')} />
        <RowGroup>
          <OwnerRow equipment={equipment} />
          <CoverageRow kind="warranty" endDate={equipment.warrantyEnd} />
          <CoverageRow kind="contract" endDate={equipment.contractEnd} />
        </RowGroup>
        {canRead(role, 'maintenanceSchedule') && <MaintenanceSection equipmentId={equipmentId} />}
        <SegmentedControl options={viewOptions} value={view} onChange={setView} />
        {view === 'history' && <EquipmentHistory entries={entries} olderPages={olderPages} />}
        {view === 'files' && <AttachmentsSection ownerType="equipment" ownerId={equipmentId} canEdit={canEdit} />}
        {view === 'details' && <EquipmentFacts equipment={equipment} />}
      </ScrollContent>
    </Screen>
  );
}

export function EquipmentScreen({ route }) {
  const equipment = useRow('equipment', route.params.equipmentId);
  if (!equipment) return <MissingRecordScreen entity="equipment" />;
  return <EquipmentDetail key={equipment.id} equipment={equipment} />;
}
