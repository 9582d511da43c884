import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';

/** The field that holds the tasks or questions of each kind of template. */
export const TEMPLATE_ITEM_FIELDS = { checklistTemplate: 'items', questionnaireTemplate: 'questions' };

/** Returns `[{ name, tasks }]` in the order of the tasks. Single tasks form the group whose name is null. */
export function groupTasksByChecklist(tasks) {
  const sortedTasks = [...tasks].sort(
    (first, second) => first.sortIndex - second.sortIndex || compareByCreation(first, second),
  );
  const groups = groupBy(sortedTasks, (task) => task.checklistName);
  return [...groups].map(([name, checklistTasks]) => ({ name, tasks: checklistTasks }));
}
