import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { LoadingIndicator } from '#components/atoms/LoadingIndicator.jsx';
import { ProgressBar } from '#components/atoms/ProgressBar.jsx';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useSession } from '#hooks/useSession.js';
import { findImportRun, IMPORT_POLL_INTERVAL_MS } from '#services/api/importRequests.js';

/** Shown while the server previews or imports the file of `request`. */
export function ImportProgress({ request: { importId, isDryRun, file } }) {
  const { t } = useTranslation('office');
  const { api } = useSession();
  const { data: importRun } = useQuery({
    queryKey: ['importRun', importId],
    queryFn: () => findImportRun(api, importId),
    refetchInterval: IMPORT_POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const textKey = isDryRun ? 'import.checking' : 'import.running';

  return (
    <Screen title={t('import.title')} subtitle={file.fileName}>
      <ScrollContent>
        <EmptyState icon="table-arrow-up" title={t(textKey)} message={t(`${textKey}Hint`)}>
          {importRun ? (
            <ProgressBar height={10} segments={[{ fraction: importRun.processedCount / importRun.rowCount }]} />
          ) : (
            <LoadingIndicator />
          )}
          <AppText variant="label" color="textSecondary" align="center">
            {importRun ? t('import.progress', importRun) : t('import.uploading')}
          </AppText>
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
