import { translateError } from '@wrenchbook/domain/errors/translateError.js';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '#components/atoms/LinkButton.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { DiscardGuard } from '#components/organisms/DiscardGuard.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { joinDetails } from '#i18n/joinDetails.js';
import { isConnectionError } from '#services/api/apiErrors.js';

function describeError(t, { error, step }) {
  if (error.details?.cause) return t(`imports:file.${error.details.cause}`, error.details);
  return step === 'preview' && isConnectionError(error) ? t('import.interrupted') : translateError(t, error);
}

/** The screen around one step of `importState`, a `useImport`: its last error and its file. Other props go to Screen. */
export function ImportFrame({ importState, children, ...screenProps }) {
  const { t } = useTranslation('office');
  const { step, collection, file, summary, error, hasEdits } = importState;
  const isDraft = step === 'columns' || step === 'preview';

  return (
    <Screen title={t('import.title')} subtitle={file && t(`collection.${collection}`)} {...screenProps}>
      <DiscardGuard isDirty={hasEdits} hasUnsavedChanges={() => hasEdits} />
      <ScrollContent>
        {error && <InlineMessage tone="error" message={describeError(t, importState)} />}
        {isDraft && (
          <RowGroup>
            <ListRow
              icon="file-table-outline"
              title={file.fileName}
              titleLines={2}
              subtitle={joinDetails(
                t('import.rowCount', { count: summary.rowCount }),
                summary.sheetName && t('import.sheet', { name: summary.sheetName }),
              )}
              accessory={<LinkButton label={t('import.changeFile')} onPress={importState.restartImport} />}
            />
          </RowGroup>
        )}
        {children}
      </ScrollContent>
    </Screen>
  );
}
