import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '#components/organisms/PickerSheet.jsx';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { listRecordOptions } from '#repositories/recordOptions.js';
import { TEMPLATE_ITEM_FIELDS } from '#repositories/workOrders/checklists.js';
import { TemplatePreviewSheet } from './TemplatePreviewSheet.jsx';

/**
 * Returns the props of the button that picks a template of `entity` and saves `buildMutations(template)`.
 * While the company has no template, the button opens the editor, and is null for a role that may not write one.
 * `addedNames` names the templates that the work order already has.
 */
export function useAddTemplateAction({ entity, addedNames, buildMutations }) {
  const { t } = useTranslation('checklists');
  const { syncClient } = useSession();
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const templates = useRows(entity);
  const findTemplate = (id) => templates.find((template) => template.id === id);
  const getItems = (template) => template[TEMPLATE_ITEM_FIELDS[entity]];

  function addSubtitle(option) {
    const countText = t(`${entity}.itemCount`, { count: getItems(findTemplate(option.value)).length });
    return {
      ...option,
      subtitle: joinDetails(countText, addedNames.includes(option.title) && t('apply.alreadyAdded')),
    };
  }

  const [addTemplate] = useAsyncAction(async () => {
    const options = listRecordOptions(syncClient.database, entity, {}).map(addSubtitle);
    const template = findTemplate(await showOverlay(PickerSheet, { title: t(`${entity}.add`), options }));
    if (!template) return;
    const isConfirmed = await showOverlay(TemplatePreviewSheet, { name: template.name, items: getItems(template) });
    if (isConfirmed) await syncClient.save(buildMutations(template));
  });

  const buttonProps = { icon: 'playlist-plus', variant: 'outlined' };
  if (templates.some((template) => !template.archivedAt)) {
    return { ...buttonProps, label: t(`${entity}.add`), onPress: addTemplate };
  }
  if (!canWrite(role, entity, 'create')) return null;
  return {
    ...buttonProps,
    label: t(`${entity}.createFirst`),
    onPress: () => navigation.navigate('TemplateForm', { entity }),
  };
}
