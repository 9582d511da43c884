/** Returns the argument of `buildCustomerView` for one work order. `reader` comes from `withRowReader`. */
export async function readCustomerViewRows(reader, workOrderId) {
  const listChildren = (entity) => reader.listRows(entity, 'workOrderId', [workOrderId]);
  const laborEntries = await listChildren('laborEntry');
  const notes = await listChildren('note');
  const userIds = [...laborEntries.map((entry) => entry.technicianId), ...notes.map((note) => note.authorId)];

  return {
    laborEntries,
    notes,
    partUsages: await listChildren('partUsage'),
    tasks: await listChildren('workOrderTask'),
    questionnaireResponses: await listChildren('questionnaireResponse'),
    attachments: await listChildren('attachment'),
    users: await reader.listRows('user', 'id', userIds),
  };
}
