import { OWNER_ENTITIES } from '@wrenchbook/domain/attachments/attachment.js';
import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useSession } from '#hooks/useSession.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { getRecordTitle } from '#repositories/recordOptions.js';

const ACTION_ICONS = { create: 'plus', update: 'pencil-outline', delete: 'trash-can-outline' };

/** Returns functions that put queued mutations and uploads into users' words. */
export function useChangeDescriptions() {
  const { t } = useTranslation('sync');
  const { formatDate, formatDayTime, formatNumber } = useFormatters();
  const { database } = useSession().syncClient;

  function getRowName(entity, id) {
    const row = database.getRow(entity, id);
    return row && (row.number ?? getRecordTitle(entity, row));
  }

  function describeMutation({ id, entity, action, rowId, fields, occurredAt }) {
    const workOrderId = fields.workOrderId ?? database.getRow(entity, rowId)?.workOrderId;
    const rowName = workOrderId ? getRowName('workOrder', workOrderId) : getRowName(entity, rowId);
    const title = t(`action.${action}`, { entity: t(`terms:entity.${entity}`) });
    return { id, icon: ACTION_ICONS[action], title, subtitle: joinDetails(rowName, formatDayTime(occurredAt)) };
  }

  function describeUpload({ id, fields, occurredAt }) {
    const ownerName = getRowName(OWNER_ENTITIES[fields.ownerType], fields.ownerId);
    const title = fields.kind === 'document' ? fields.fileName : t(`terms:value.${fields.kind}`);
    return { id, icon: 'paperclip', title, subtitle: joinDetails(ownerName, formatDayTime(occurredAt)) };
  }

  function formatValue({ kind, references, values }, value) {
    if (value === null) return t('terms:empty');
    if (references)
      return [value]
        .flat()
        .map((id) => getRowName(references, id))
        .filter(Boolean)
        .join(', ');
    if (values) return t(`terms:value.${value}`);
    if (typeof value === 'boolean') return t(value ? 'terms:yes' : 'terms:no');
    const format = { date: formatDate, instant: formatDayTime, decimal: formatNumber }[kind] ?? String;
    return format(value);
  }

  /** Returns `[{ label, text }]` for the values that `mutation` writes. */
  function listValues({ entity, fields }) {
    return getEntityDefinition(entity)
      .fieldList.filter(
        ({ name, kind, isMergedByKey }) =>
          name in fields && name !== 'workOrderId' && (kind !== 'json' || isMergedByKey),
      )
      .map((field) => {
        const values = field.isMergedByKey ? Object.values(fields[field.name]) : [fields[field.name]];
        return {
          label: t(`terms:field.${field.name}`),
          text: values.map((value) => formatValue(field, value)).join(', '),
        };
      })
      .filter(({ text }) => text !== '');
  }

  return { describeMutation, describeUpload, listValues };
}
