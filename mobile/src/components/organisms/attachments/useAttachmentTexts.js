import { useTranslation } from 'react-i18next';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';

/** Returns the `title` of an attachment, its `sizeText`, and as `originText` who added it and when. */
export function useAttachmentTexts({ fileName, sizeBytes, createdBy, createdAt }) {
  const { t } = useTranslation('terms');
  const { formatDayTime, formatNumber } = useFormatters();
  const author = useRow('user', createdBy);
  const kilobytes = Math.ceil(sizeBytes / 1024);

  return {
    title: fileName ?? t('entity.attachment'),
    sizeText: kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber((kilobytes / 1024).toFixed(1))} MB`,
    originText: joinDetails(author?.name, formatDayTime(createdAt)),
  };
}
