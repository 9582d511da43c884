import { useTranslation } from 'react-i18next';
import { joinDetails } from '#i18n/joinDetails.js';

const MAX_LISTED_OPTIONS = 4;

function listOptions(options) {
  const text = options.slice(0, MAX_LISTED_OPTIONS).join(' / ');
  return options.length > MAX_LISTED_OPTIONS ? `${text} / …` : text;
}

/** Returns `summarizeDescriptor({ type, options, required })` for a task, question or custom field: `Required · Number`. */
export function useDescriptorSummary() {
  const { t } = useTranslation('terms');
  return function summarizeDescriptor({ type, options, required }) {
    const typeText = type === 'choice' ? listOptions(options) : type && t(`value.${type}`);
    return joinDetails(required && t('field.required'), typeText);
  };
}
