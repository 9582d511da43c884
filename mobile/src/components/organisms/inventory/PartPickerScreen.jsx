import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatches } from '#components/molecules/NoMatches.jsx';
import { SearchBar } from '#components/molecules/SearchBar.jsx';
import { usePartCatalog } from '#hooks/inventory/useInventory.js';
import { useScrollReset } from '#hooks/lists/useScrollReset.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { buildPickerSections } from '#repositories/inventory/partCatalog.js';
import { filterSections } from '#repositories/listSections.js';
import { DiscardGuard } from '../DiscardGuard.jsx';
import { GroupedList } from '../GroupedList.jsx';
import { Screen } from '../Screen.jsx';
import { FirstPartPrompt } from './FirstPartPrompt.jsx';

/**
 * A screen that searches the catalog and takes a quantity for any number of parts, in a `useQuantitiesForm` form.
 * The parts of `suggestedIds`, which must keep its identity between renders, come first, under `suggestedTitle`;
 * then those that `warehouse` holds. `renderPart(part)` returns a PartPickerRow.
 */
export function PartPickerScreen({
  form,
  submitLabel,
  warehouse,
  suggestedIds,
  suggestedTitle,
  header,
  noMatchesAction,
  renderPart,
  ...screenProps
}) {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const { role, defaultWarehouseId } = useCurrentUser();
  const catalog = usePartCatalog();
  const stocks = useRows('stock', warehouse ? { warehouseId: warehouse.id } : null);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const listRef = useScrollReset(query);
  const sections = useMemo(
    () => buildPickerSections(catalog, { selectedIds, suggestedIds, stocks }),
    [catalog, selectedIds, suggestedIds, stocks],
  );
  const matchingSections = useMemo(() => filterSections(sections, query), [sections, query]);

  /** Entered parts move to the top only when a search ends, so that no row moves while it is being tapped. */
  function handleQueryChange(nextQuery) {
    setQuery(nextQuery);
    if (nextQuery === '') setSelectedIds(Object.keys(form.values.quantities));
  }

  async function handleSubmit() {
    await form.submit();
    // The search could hide a row with an error.
    if (query !== '') handleQueryChange('');
  }

  function getSectionTitle(sectionId) {
    if (sectionId === 'selected') return t('section.selected');
    if (sectionId === 'suggested') return suggestedTitle;
    if (sectionId === 'other') return t(matchingSections.length > 1 ? 'section.other' : 'section.all');
    const isOwnTruck = warehouse.kind === 'truck' && warehouse.id === defaultWarehouseId;
    return isOwnTruck ? t('section.ownTruck') : t('section.warehouse', { name: warehouse.name });
  }

  const openPartForm = () => navigation.navigate('PartForm', { searchedText: query.trim(), isForPicker: true });
  const createAction = canWrite(role, 'part', 'create') && {
    label: t('parts.new'),
    variant: 'outlined',
    onPress: openPartForm,
  };
  const hasQuantities = Object.keys(form.values.quantities).length > 0;

  return (
    <Screen
      isModal
      hasBanner={false}
      toolbarContent={<SearchBar value={query} onChange={handleQueryChange} placeholder={t('search.parts')} canScan />}
      primaryAction={
        catalog.length > 0 && {
          label: submitLabel,
          disabled: !hasQuantities,
          isLoading: form.isSubmitting,
          onPress: handleSubmit,
        }
      }
      {...screenProps}
    >
      <DiscardGuard isDirty={form.isDirty && form.enteredIds.length > 0} hasUnsavedChanges={form.hasUnsavedChanges} />
      <GroupedList
        ref={listRef}
        sections={matchingSections}
        getSectionTitle={getSectionTitle}
        renderEntry={({ part }) => renderPart(part)}
        header={header}
        empty={
          query ? <NoMatches action={createAction || noMatchesAction} /> : <FirstPartPrompt onCreate={openPartForm} />
        }
      />
    </Screen>
  );
}
