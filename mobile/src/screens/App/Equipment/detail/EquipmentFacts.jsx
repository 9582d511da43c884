import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { CustomFieldValues } from '#components/organisms/CustomFieldValues.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';

export function EquipmentFacts({ equipment }) {
  const { t } = useTranslation('terms');
  const { formatDate } = useFormatters();
  const { role } = useCurrentUser();
  const technician = useRow('user', equipment.technicianId);
  const textsByField = {
    name: equipment.name,
    model: equipment.model,
    serial: equipment.serial,
    saleDate: equipment.saleDate && formatDate(equipment.saleDate),
    technicianId: technician?.name,
    notes: equipment.notes,
  };

  return (
    <>
      <RowGroup>
        {Object.entries(textsByField).map(
          ([field, text]) => Boolean(text) && <DetailRow key={field} label={t(`field.${field}`)} value={text} />,
        )}
      </RowGroup>
      {canRead(role, 'equipment', 'customFields') && <CustomFieldValues entity="equipment" row={equipment} />}
    </>
  );
}
