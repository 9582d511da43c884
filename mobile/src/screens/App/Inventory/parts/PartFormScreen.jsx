import { useTranslation } from 'react-i18next';
import { BarcodeField } from '#components/molecules/fields/BarcodeField.jsx';
import { DecimalField } from '#components/molecules/fields/DecimalField.jsx';
import { FieldRow } from '#components/molecules/fields/FieldRow.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { CreatableRecordField } from '#components/organisms/CreatableRecordField.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useCompany, useRow } from '#hooks/useRows.js';

// The lengths of EAN, UPC and ITF-14 codes.
const BARCODE_PATTERN = /^\d{8,14}$/;
const FIELD_NAMES = ['name', 'sku', 'unit', 'minQty', 'cost', 'price', 'preferredSupplierId', 'barcode'];

/** Edits the part `partId`, or creates one from `searchedText`. A new part opens, unless it `isForPicker`. */
export function PartFormScreen({ navigation, route }) {
  const { partId, searchedText, isForPicker } = route.params ?? {};
  const { t } = useTranslation('inventory');
  const { currency } = useCompany();
  const form = useEntityForm({
    entity: 'part',
    row: useRow('part', partId),
    fieldNames: FIELD_NAMES,
    initialValues: searchedText ? { [BARCODE_PATTERN.test(searchedText) ? 'barcode' : 'name']: searchedText } : {},
    onSaved: (id) => (partId || isForPicker ? navigation.goBack() : navigation.replace('Part', { partId: id })),
  });

  return (
    <FormScreen form={form} title={t(partId ? 'parts.edit' : 'parts.new')}>
      <TextField hint={t('common:customerSeesThis')} {...form.getField('name')} />
      <BarcodeField {...form.getField('sku')} />
      <FieldRow>
        <DecimalField suffix={currency} hint={t('parts.costHint')} {...form.getField('cost')} />
        <DecimalField suffix={currency} hint={t('parts.priceHint')} {...form.getField('price')} />
      </FieldRow>
      <FieldRow>
        <DecimalField hint={t('parts.minimumHint')} {...form.getField('minQty')} />
        <TextField autoCapitalize="none" autoCorrect={false} hint={t('parts.unitHint')} {...form.getField('unit')} />
      </FieldRow>
      <CreatableRecordField
        entity="supplier"
        placeholder={t('common:optional')}
        {...form.getField('preferredSupplierId')}
      />
      <BarcodeField placeholder={t('common:optional')} {...form.getField('barcode')} />
    </FormScreen>
  );
}
