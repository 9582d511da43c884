import { useTranslation } from 'react-i18next';
import { Column } from '#components/atoms/Column.jsx';
import { DescriptorList } from '#components/molecules/DescriptorList.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { useCustomFieldDefinitions } from '#hooks/forms/useCustomFieldDefinitions.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useSave } from '#hooks/useSave.js';
import { buildReorderMutations } from '#repositories/ordering.js';
import { CustomFieldSheet } from './CustomFieldSheet.jsx';

/** The active custom fields of `entity`, in their order. It renders nothing when there are none. */
export function EntityFieldsSection({ entity }) {
  const { t } = useTranslation('checklists');
  const save = useSave();
  const showOverlay = useOverlay();
  const definitions = useCustomFieldDefinitions(entity);
  if (definitions.length === 0) return null;

  const name = t(`terms:entity.${entity}`);
  const addAction = {
    label: t('common:add'),
    'aria-label': t('customFields.addTo', { name }),
    onPress: () => showOverlay(CustomFieldSheet, { entity }),
  };
  return (
    <Column gap="sm">
      <SectionHeader title={name} action={addAction} />
      <DescriptorList
        items={definitions}
        onEdit={(index) => showOverlay(CustomFieldSheet, { definition: definitions[index] })}
        onReorder={(rows) => save(buildReorderMutations('customFieldDef', rows))}
      />
    </Column>
  );
}
