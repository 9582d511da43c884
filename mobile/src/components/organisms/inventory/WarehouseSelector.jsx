import { useTranslation } from 'react-i18next';
import { Icon } from '#components/atoms/Icon.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { listRecordOptions } from '#repositories/recordOptions.js';
import { PickerSheet } from '../PickerSheet.jsx';
import { getWarehouseIcon } from './getWarehouseIcon.js';
import { useWarehouseCreation } from './useWarehouseCreation.js';

/** A card that names `warehouse` above a list of parts. With `onChange(id)` it opens a picker of the others. */
export function WarehouseSelector({ label, warehouse, isSelectable, onChange }) {
  const { t } = useTranslation('inventory');
  const { database } = useSession().syncClient;
  const { defaultWarehouseId } = useCurrentUser();
  const creation = useWarehouseCreation();
  const showOverlay = useOverlay();

  async function handlePress() {
    const options = listRecordOptions(database, 'warehouse', {}, isSelectable);
    const id = await showOverlay(PickerSheet, { title: label, options, selectedValue: warehouse?.id, creation });
    if (id) onChange(id);
  }

  const name = warehouse && joinDetails(warehouse.name, warehouse.id === defaultWarehouseId && t('yourDefault'));
  return (
    <RowGroup>
      <DetailRow
        icon={getWarehouseIcon(warehouse)}
        label={label}
        value={name ?? t('chooseWarehouse')}
        valueColor={warehouse ? 'text' : 'warning'}
        trailing={onChange ? <Icon name="chevron-down" /> : null}
        onPress={onChange ? handlePress : undefined}
      />
    </RowGroup>
  );
}
