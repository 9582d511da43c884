import { IMPORT_COLLECTIONS, MAX_IMPORT_ROWS } from '@wrenchbook/domain/imports/importLimits.js';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '#components/molecules/CheckRow.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { ImportFrame } from './ImportFrame.jsx';

const COLLECTION_ICONS = {
  customers: 'domain',
  equipment: 'fridge-industrial-outline',
  parts: 'package-variant-closed',
  suppliers: 'truck-delivery-outline',
};

export function ImportFileStep({ importState }) {
  const { t } = useTranslation('office');

  return (
    <ImportFrame
      importState={importState}
      primaryAction={{ label: t('import.chooseFile'), icon: 'file-upload-outline', onPress: importState.chooseFile }}
    >
      <Section title={t('import.whatTitle')}>
        {IMPORT_COLLECTIONS.map((collection) => (
          <CheckRow
            key={collection}
            role="radio"
            icon={COLLECTION_ICONS[collection]}
            title={t(`collection.${collection}`)}
            subtitle={t(`import.hint.${collection}`)}
            isChecked={collection === importState.collection}
            onPress={() => importState.setCollection(collection)}
          />
        ))}
      </Section>
      <InlineMessage message={t('import.fileHint', { rowCount: MAX_IMPORT_ROWS })} />
    </ImportFrame>
  );
}
