import { useNavigation } from '@react-navigation/native';
import { buildCreate, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { serializeQuantity, sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { useRows } from '../useRows.js';
import { useSession } from '../useSession.js';
import { useQuantitiesForm } from './useQuantitiesForm.js';

/**
 * A `useQuantitiesForm` that creates one row of `entity` per part, with `parentFields`, and then leaves the screen.
 * When the part already has such a row, the quantity is added to that row's `quantityField`.
 */
export function usePartLinesForm(entity, quantityField, parentFields) {
  const { syncClient } = useSession();
  const navigation = useNavigation();
  const lines = useRows(entity, parentFields);
  const findLine = (partId) => lines.find((line) => line.partId === partId);

  function buildMutation({ id, quantity }) {
    const line = findLine(id);
    if (!line) return buildCreate(entity, { ...parentFields, partId: id, [quantityField]: quantity });

    const total = sumDecimals([line[quantityField], quantity]);
    return buildUpdate(entity, line, { [quantityField]: serializeQuantity(total) });
  }

  async function handleSubmit(rows) {
    await syncClient.save(rows.map(buildMutation));
    navigation.goBack();
  }

  const form = useQuantitiesForm({ onSubmit: handleSubmit });
  return { ...form, getSavedQuantity: (partId) => findLine(partId)?.[quantityField] };
}
