import { CUSTOM_FIELD_ENTITIES } from '@wrenchbook/domain/customFields/customFieldDef.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { LinkButton } from '#components/atoms/LinkButton.jsx';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useRemovalActions } from '#components/organisms/useRemovalActions.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useRows } from '#hooks/useRows.js';
import { sortByText } from '#repositories/sortByText.js';
import { CustomFieldSheet } from './CustomFieldSheet.jsx';
import { EntityFieldsSection } from './EntityFieldsSection.jsx';

function ArchivedFieldRow({ definition }) {
  const { t } = useTranslation('checklists');
  const { label, entity } = definition;
  const [restoreAction] = useRemovalActions('customFieldDef', definition);
  const restoreButton = restoreAction && (
    <LinkButton
      label={restoreAction.label}
      aria-label={t('customFields.restore', { label })}
      onPress={restoreAction.onPress}
    />
  );
  return <ListRow title={label} subtitle={t(`terms:entity.${entity}`)} accessory={restoreButton} />;
}

export function CustomFieldsScreen() {
  const { t } = useTranslation('checklists');
  const showOverlay = useOverlay();
  const definitions = useRows('customFieldDef');
  const archivedDefinitions = definitions.filter((definition) => definition.archivedAt);
  const addField = () => showOverlay(CustomFieldSheet);

  return (
    <Screen title={t('terms:field.customFields')}>
      <ScrollContent gap="lg" isRefreshable hasFloatingButton>
        {definitions.length === 0 && (
          <EmptyState
            icon="form-textbox"
            title={t('customFields.emptyTitle')}
            message={t('customFields.emptyMessage')}
            action={{ icon: 'plus', label: t('customFields.createFirst'), onPress: addField }}
          />
        )}
        {CUSTOM_FIELD_ENTITIES.map((entity) => (
          <EntityFieldsSection key={entity} entity={entity} />
        ))}
        {definitions.length > archivedDefinitions.length && (
          <AppText variant="small" color="textSecondary">
            {t('customFields.listHint')}
          </AppText>
        )}
        <Section title={t('customFields.archived')}>
          {sortByText(archivedDefinitions, (definition) => definition.label).map((definition) => (
            <ArchivedFieldRow key={definition.id} definition={definition} />
          ))}
        </Section>
      </ScrollContent>
      {definitions.length > 0 && <FloatingButton label={t('customFields.new')} onPress={addField} />}
    </Screen>
  );
}
