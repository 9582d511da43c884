import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { Section } from '#components/molecules/Section.jsx';
import { usePagedRows } from '#components/molecules/usePagedRows.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { sortByText } from '#repositories/sortByText.js';

const FIRST_ROW_COUNT = 5;

/**
 * The contacts or branches of a customer, by name, with the primary one first and the archived ones behind "Show more".
 * `CreateSheet` adds one.
 */
export function ChildRowsSection({ entity, customerId, CreateSheet, renderRow }) {
  const { t } = useTranslation('customers');
  const { role } = useCurrentUser();
  const showOverlay = useOverlay();
  const sortedRows = sortByText(useRows(entity, { customerId }));
  const unarchivedRows = sortedRows.filter((row) => !row.archivedAt);
  const activeRows = [
    ...unarchivedRows.filter((row) => row.isPrimary),
    ...unarchivedRows.filter((row) => !row.isPrimary),
  ];
  const archivedRows = sortedRows.filter((row) => row.archivedAt);
  const firstCount = Math.min(activeRows.length, FIRST_ROW_COUNT);
  const { rows } = usePagedRows([...activeRows, ...archivedRows], renderRow, firstCount);
  const addAction = canWrite(role, entity, 'create') && {
    label: t(`${entity}.add`),
    onPress: () => showOverlay(CreateSheet, { customerId }),
  };

  return (
    <Section title={t(`${entity}.title`)} action={addAction} emptyText={addAction && t(`${entity}.empty`)}>
      {rows}
    </Section>
  );
}
