import { normalizeSearchText } from '@wrenchbook/domain/values/text.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { PickerField } from '#components/molecules/fields/PickerField.jsx';
import { MenuSheet } from '#components/organisms/MenuSheet.jsx';
import { PickerSheet } from '#components/organisms/PickerSheet.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { listOtherHeaders, setColumnField, setColumnFormat } from '#repositories/office/importColumns.js';

/** One `column` of the file: the field that it fills and, where that is in question, how its values are written. */
export function ImportColumnCard({ column, summary: { columns, fields }, onColumnsChange }) {
  const { t } = useTranslation('office');
  const showOverlay = useOverlay();
  const { header, sampleValues, formatOptions } = column;
  const getLabel = (fieldName) => fields.find(({ name }) => name === fieldName)?.label;

  function describeOtherColumns(fieldName) {
    const headers = listOtherHeaders(columns, header, fieldName);
    return headers.length > 0 ? t('import.usedBy', { headers: headers.join(', ') }) : null;
  }

  function buildOption({ name, label, isRequired }) {
    const subtitle = joinDetails(isRequired && t('terms:field.required'), describeOtherColumns(name));
    return { value: name, title: label, subtitle, searchText: normalizeSearchText(label) };
  }

  const setField = (fieldName, options) => onColumnsChange(setColumnField(columns, header, fieldName, options));

  function showMappingConflictMenu(fieldName) {
    showOverlay(MenuSheet, {
      title: t('import.takenTitle', { label: getLabel(fieldName) }),
      message: describeOtherColumns(fieldName),
      actions: [
        { icon: 'swap-horizontal', label: t('import.replaceColumn', { header }), onPress: () => setField(fieldName) },
        {
          icon: 'call-merge',
          label: t('import.joinColumns'),
          hint: t('import.joinHint'),
          onPress: () => setField(fieldName, { isJoined: true }),
        },
      ],
    });
  }

  async function handlePress() {
    const fieldName = await showOverlay(PickerSheet, {
      title: header,
      options: fields.map(buildOption),
      selectedValue: column.field,
    });
    if (!fieldName || fieldName === column.field) return;
    if (describeOtherColumns(fieldName)) showMappingConflictMenu(fieldName);
    else setField(fieldName);
  }

  return (
    <Panel>
      <Column>
        <AppText weight="semibold">{header}</AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {joinDetails(...sampleValues) || t('import.emptyColumn')}
        </AppText>
      </Column>
      <PickerField
        aria-label={header}
        text={getLabel(column.field)}
        placeholder={t('import.skipColumn')}
        onPress={handlePress}
        onClear={() => setField(null)}
      />
      {formatOptions.length > 0 && (
        <ChipsField
          label={t('import.formatQuestion', { header })}
          options={formatOptions.map((value) => ({ value, label: t(`imports:format.${value}`) }))}
          value={column.format}
          onChange={(format) => onColumnsChange(setColumnFormat(columns, header, format))}
        />
      )}
    </Panel>
  );
}
