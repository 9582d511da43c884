import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton.jsx';
import { BadgeRow } from '#components/molecules/BadgeRow.jsx';
import { ListCard } from '#components/molecules/ListCard.jsx';
import { MenuSheet } from '#components/organisms/MenuSheet.jsx';
import { useRemovalActions } from '#components/organisms/useRemovalActions.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useRows } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { TEMPLATE_ITEM_FIELDS } from '#repositories/workOrders/checklists.js';

export function TemplateCard({ entity, template, icon }) {
  const { t } = useTranslation('checklists');
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const { id, name, archivedAt } = template;
  const items = template[TEMPLATE_ITEM_FIELDS[entity]];
  const requiredCount = items.filter((item) => item.required).length;
  const scheduleCount = useRows('maintenanceSchedule', { templateId: id }).length;
  // A questionnaire is archived, because responses queued on other phones refer to it. A checklist is deleted.
  const [removalAction] = useRemovalActions(entity, template, { deleteMessage: t('templates.editHint') });
  const openForm = (params) => navigation.navigate('TemplateForm', { entity, ...params });

  function showMenu() {
    showOverlay(MenuSheet, {
      title: name,
      message: scheduleCount > 0 && t('templates.scheduled', { count: scheduleCount }),
      actions: [
        { icon: 'pencil-outline', label: t('common:edit'), onPress: () => openForm({ templateId: id }) },
        { icon: 'content-copy', label: t('templates.duplicate'), onPress: () => openForm({ sourceId: id }) },
        scheduleCount === 0 && removalAction,
      ],
    });
  }

  return (
    <ListCard
      icon={icon}
      tone={archivedAt ? 'neutral' : undefined}
      title={name}
      subtitle={joinDetails(
        t(`${entity}.itemCount`, { count: items.length }),
        requiredCount > 0 && t('templates.requiredCount', { count: requiredCount }),
      )}
      accessory={
        <IconButton
          isRowEnd
          icon="dots-vertical"
          color="textSecondary"
          label={t('templates.actionsOf', { name })}
          onPress={showMenu}
        />
      }
      onPress={() => openForm({ templateId: id })}
    >
      <BadgeRow badges={[archivedAt && { label: t('common:archived') }]} />
    </ListCard>
  );
}
