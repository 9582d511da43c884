import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { isCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { getRowName, truncateText } from './describeRows.js';

const STORED_NUMBER_PATTERN = /^-?\d+(\.\d{1,6})?$/;
/** `purchaseOrder.shipToId` is the only editable id whose entity is not fixed. */
const SHIP_TO_ENTITIES = ['warehouse', 'customer'];

/** Returns a field's `{ label, kind, ... }`, or the `{ label, type }` of the custom field or question with `key`. */
async function getFieldDescriptor({ unitOfWork }, { t }, { entity, row }, { field, key }) {
  const fieldLabel = t(`terms:field.${field}`);
  if (key === undefined) {
    return { ...getEntityDefinition(entity).fieldList.find(({ name }) => name === field), label: fieldLabel };
  }
  const descriptors = field === 'answers' ? row.questions : await unitOfWork.listRows('customFieldDef', { entity });
  return descriptors.find((descriptor) => descriptor.key === key) ?? { label: fieldLabel };
}

/** A value can be older than its custom field, which was deleted and defined again with another type. */
function getTypedValueKind({ type }, value) {
  if (typeof value === 'boolean') return 'boolean';
  if (type === 'date' && isCalendarDate(value)) return 'date';
  return type === 'number' && STORED_NUMBER_PATTERN.test(value) ? 'decimal' : 'text';
}

async function formatReference({ unitOfWork }, { t }, { references }, id) {
  for (const entity of references ? [references] : SHIP_TO_ENTITIES) {
    const row = await unitOfWork.getRow(entity, id);
    if (row) return getRowName(entity, row) ?? t(`terms:entity.${entity}`);
  }
  return t('removedValue');
}

/** Formats a value of a scalar field, or one item of a list. */
async function formatItem(transaction, locale, descriptor, item) {
  const { t } = locale;
  const isEnum = descriptor.values ?? descriptor.schema?.innerType?.meta()?.values;
  if (isEnum) return t(`terms:value.${item}`);

  switch (descriptor.kind ?? getTypedValueKind(descriptor, item)) {
    case 'boolean':
      return t(item ? 'terms:yes' : 'terms:no');
    case 'date':
      return locale.formatDate(item);
    case 'instant':
      return locale.formatInstant(item);
    case 'decimal':
      return locale.formatDecimal(item);
    case 'id':
    case 'idList':
      return formatReference(transaction, locale, descriptor, item);
    case 'json':
      return item.label;
    default:
      return String(item);
  }
}

async function formatValue(transaction, locale, descriptor, value) {
  const texts = [];
  for (const item of [value ?? []].flat()) texts.push(await formatItem(transaction, locale, descriptor, item));
  return texts.join(', ');
}

/**
 * Returns `{ label, overwrittenValue, newValue }` in users' words. The overwritten value is never truncated,
 * because the notification is its only copy.
 */
export async function describeOverwrite(transaction, locale, conflict, overwrite) {
  const descriptor = await getFieldDescriptor(transaction, locale, conflict, overwrite);
  const quoteText = (text) => (text ? locale.t('quotedValue', { value: text }) : locale.t('terms:empty'));
  return {
    label: descriptor.label,
    overwrittenValue: quoteText(await formatValue(transaction, locale, descriptor, overwrite.overwrittenValue)),
    newValue: quoteText(truncateText(await formatValue(transaction, locale, descriptor, overwrite.newValue))),
  };
}
