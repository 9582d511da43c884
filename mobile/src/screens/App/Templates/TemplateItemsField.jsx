import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { DescriptorList } from '#components/molecules/DescriptorList.jsx';
import { FieldFrame } from '#components/molecules/fields/FieldFrame.jsx';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { TemplateItemSheet } from './TemplateItemSheet.jsx';

/** The ordered tasks or questions of a template of `entity`. */
export function TemplateItemsField({ entity, label, error, value: items, onChange }) {
  const { t } = useTranslation('checklists');
  const showOverlay = useOverlay();

  /** A checklist is sorted by its items' `order`; a questionnaire keeps the order of its array. */
  function handleChange(changedItems) {
    onChange(entity === 'checklistTemplate' ? changedItems.map((item, order) => ({ ...item, order })) : changedItems);
  }

  // An `index` past the last item appends one.
  const [editItem] = useAsyncAction(async (index) => {
    const replacements = await showOverlay(TemplateItemSheet, { entity, item: items[index] });
    if (replacements) handleChange([...items.slice(0, index), ...replacements, ...items.slice(index + 1)]);
  });

  return (
    <FieldFrame
      label={label}
      hint={items.length > 0 && t('templates.itemsHint')}
      error={error && items.length === 0 ? t(`${entity}.noItems`) : error}
    >
      <Column gap="md">
        <DescriptorList items={items} onEdit={editItem} onReorder={handleChange} />
        <ActionButton
          variant="outlined"
          icon="plus"
          label={t(`${entity}.addItem`)}
          onPress={() => editItem(items.length)}
        />
      </Column>
    </FieldFrame>
  );
}
