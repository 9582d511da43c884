import * as iconPaths from '@mdi/js';
import { parseArticleBody } from '@wrenchbook/domain/articles/articleBody.js';
import { MAX_ATTACHMENT_BYTES } from '@wrenchbook/domain/attachments/attachment.js';
import { isViewableImage } from '@wrenchbook/domain/attachments/isViewableImage.js';
import { STATUS_TONES } from '@wrenchbook/domain/branding/colorTokens.js';
import { findCoverage, getCoverageState } from '@wrenchbook/domain/equipment/coverage.js';
import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { translateError, translateErrorWithField } from '@wrenchbook/domain/errors/translateError.js';
import { getCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { PROGRESS_STEPS } from '@wrenchbook/domain/workOrders/customerProgress.js';
import { getWorkOrderTitle, splitDescription } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import clsx from 'clsx';
import { joinTexts } from '../i18n/joinTexts.js';
import { getAssetUrl, getLogoUrl, getThemeUrl } from './assetRoutes.js';
import { buildUrl } from './buildUrl.js';
import { listTabs } from './navigation.js';
import { MAX_FILE_COUNT } from './uploads.js';

/** `name` is an export of @mdi/js. The result is markup, for a template's unescaped tag. */
function renderIcon(name) {
  if (!iconPaths[name]) throw new Error(`icon ${name} is not an export of @mdi/js`);
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${iconPaths[name]}"/></svg>`;
}

function getInitials(name) {
  const initials = name.split(/\s+/).map((word) => [...word][0]);
  return (initials.length > 1 ? initials[0] + initials.at(-1) : initials[0]).toUpperCase();
}

/** What every template finds on `it`, besides the data of its page. */
export const VIEW_HELPERS = {
  MAX_ATTACHMENT_BYTES,
  MAX_FILE_COUNT,
  PROGRESS_STEPS,
  STATUS_TONES,
  buildUrl,
  clsx,
  findCoverage,
  getAssetUrl,
  getCalendarDate,
  getCoverageState,
  getEquipmentTitle,
  getInitials,
  getLogoUrl,
  getThemeUrl,
  getWorkOrderTitle,
  isViewableImage,
  joinTexts,
  listTabs,
  parseArticleBody,
  renderIcon,
  splitDescription,
  translateError,
  translateErrorWithField,
};
