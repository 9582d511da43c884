import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '#components/atoms/Icon.jsx';
import { LoadingIndicator } from '#components/atoms/LoadingIndicator.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useCurrentUser } from '#hooks/useRows.js';
import { useShareCsv } from '../useShareCsv.js';
import { EXPORT_SECTIONS } from './exportSections.js';

export function ExportScreen() {
  const { t } = useTranslation('office');
  const { role } = useCurrentUser();
  const [shareCsv, isSharing] = useShareCsv();
  const [lastCollection, setLastCollection] = useState(null);
  const isReadable = ([collection]) => collection !== 'api-keys' || canRead(role, 'apiKey');

  function renderRow([collection, icon]) {
    const name = t(`collection.${collection}`);

    function handlePress() {
      setLastCollection(collection);
      shareCsv({ path: `/api/v1/exports/${collection}`, name });
    }

    return (
      <ListRow
        key={collection}
        icon={icon}
        title={name}
        aria-label={t('export.action', { name })}
        disabled={isSharing}
        trailing={
          isSharing && collection === lastCollection ? (
            <LoadingIndicator />
          ) : (
            <Icon name="tray-arrow-down" color="primary" />
          )
        }
        onPress={handlePress}
      />
    );
  }

  return (
    <Screen title={t('export.title')}>
      <ScrollContent>
        <InlineMessage message={t('export.intro')} />
        {Object.entries(EXPORT_SECTIONS).map(([section, icons]) => (
          <Section key={section} title={t(`export.section.${section}`)}>
            {Object.entries(icons).filter(isReadable).map(renderRow)}
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
