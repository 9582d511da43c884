import { buildCreate } from '../mutations/buildMutations.js';

/** Returns the creates that copy the items of `template` onto a work order, from `firstSortIndex` on. */
export function buildChecklistMutations(template, workOrderId, firstSortIndex = 0) {
  return template.items.map((item, index) =>
    buildCreate('workOrderTask', {
      workOrderId,
      label: item.label,
      required: item.required,
      checklistName: template.name,
      sortIndex: firstSortIndex + index,
    }),
  );
}
