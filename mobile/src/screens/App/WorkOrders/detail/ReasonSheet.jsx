import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useForm } from '#hooks/forms/useForm.js';

const HOLD_REASONS = ['parts', 'customer', 'access'];
const reasonSchema = getEntityDefinition('workOrder').fields.statusReason;

/** Asks why a work order is held, sent back, cancelled or reopened. Closes with `{ statusReason }`. */
export function ReasonSheet({ actionName, onClose }) {
  const { t } = useTranslation('workOrders');
  const form = useForm({
    initialValues: { statusReason: '' },
    schemas: { statusReason: actionName === 'reopen' ? reasonSchema.required() : reasonSchema },
    onSubmit: onClose,
  });
  const reasonField = form.getField('statusReason');
  const holdOptions = HOLD_REASONS.map((reason) => t(`reason.hold.${reason}`)).map((text) => ({
    value: text,
    label: text,
  }));

  return (
    <FormSheet
      form={form}
      title={t(`action.${actionName}`)}
      message={t(`reason.${actionName}.message`)}
      submitLabel={t(`action.${actionName}`)}
      onClose={onClose}
    >
      {actionName === 'hold' && (
        <ChipsField options={holdOptions} value={reasonField.value} onChange={reasonField.onChange} />
      )}
      <TextField hint={t('reason.hint')} {...reasonField} />
    </FormSheet>
  );
}
