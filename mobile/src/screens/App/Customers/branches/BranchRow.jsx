import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { BadgeRow } from '#components/molecules/BadgeRow.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { CustomFieldValues } from '#components/organisms/CustomFieldValues.jsx';
import { MenuSheet } from '#components/organisms/MenuSheet.jsx';
import { useRemovalActions } from '#components/organisms/useRemovalActions.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { hasCoordinates } from '#repositories/customers/coordinates.js';
import { LocationCard } from '../location/LocationCard.jsx';
import { BranchSheet } from './BranchSheet.jsx';

/** Opens the branch's map pin, custom fields and actions. */
export function BranchRow({ branch }) {
  const { t } = useTranslation('customers');
  const { role } = useCurrentUser();
  const showOverlay = useOverlay();
  const removalActions = useRemovalActions('branch', branch);
  const editAction = canWrite(role, 'branch', 'update') && {
    icon: 'pencil-outline',
    label: t('branch.edit'),
    onPress: () => showOverlay(BranchSheet, { branch }),
  };

  function handlePress() {
    showOverlay(MenuSheet, {
      title: branch.name,
      message: hasCoordinates(branch) ? undefined : t('location.noPin'),
      actions: [editAction, ...removalActions],
      children: (
        <>
          <LocationCard site={branch} />
          <CustomFieldValues entity="branch" row={branch} />
        </>
      ),
    });
  }

  return (
    <ListRow icon="store-marker-outline" title={branch.name} subtitle={branch.address} onPress={handlePress}>
      <BadgeRow badges={[branch.archivedAt && { label: t('common:archived') }]} />
    </ListRow>
  );
}
