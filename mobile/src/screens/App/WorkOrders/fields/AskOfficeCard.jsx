import { useTranslation } from 'react-i18next';
import { ContactButtons } from '#components/molecules/ContactButtons.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { useCompany } from '#hooks/useRows.js';

/** Points a user who may not fill in a required field to the office. */
export function AskOfficeCard() {
  const { t } = useTranslation('checklists');
  const { name, phone } = useCompany();
  return (
    <RowGroup>
      <ListRow title={name} subtitle={t('fields.askOffice')} accessory={<ContactButtons contact={{ name, phone }} />} />
    </RowGroup>
  );
}
