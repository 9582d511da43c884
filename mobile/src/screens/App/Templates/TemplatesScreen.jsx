import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { SegmentedControl } from '#components/molecules/SegmentedControl.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { useRows } from '#hooks/useRows.js';
import { sortByText } from '#repositories/sortByText.js';
import { TemplateCard } from './TemplateCard.jsx';

const ICONS = { checklistTemplate: 'format-list-checks', questionnaireTemplate: 'message-question-outline' };

export function TemplatesScreen({ navigation }) {
  const { t } = useTranslation('checklists');
  const [entity, setEntity] = useState('checklistTemplate');
  const templates = sortByText(useRows(entity));
  const options = Object.keys(ICONS).map((value) => ({ value, label: t(`${value}.tab`) }));
  const openForm = () => navigation.navigate('TemplateForm', { entity });

  return (
    <Screen title={t('templates.title')}>
      <RecordList
        items={[
          ...templates.filter(({ archivedAt }) => !archivedAt),
          ...templates.filter(({ archivedAt }) => archivedAt),
        ]}
        renderItem={(template) => <TemplateCard entity={entity} template={template} icon={ICONS[entity]} />}
        header={<SegmentedControl options={options} value={entity} onChange={setEntity} />}
        empty={
          <EmptyState
            icon={ICONS[entity]}
            title={t(`${entity}.emptyTitle`)}
            message={t(`${entity}.emptyMessage`)}
            action={{ icon: 'plus', label: t(`${entity}.createFirst`), onPress: openForm }}
          />
        }
      />
      {templates.length > 0 && <FloatingButton label={t(`${entity}.new`)} onPress={openForm} />}
    </Screen>
  );
}
