/** Returns the form values for a newly chosen customer: its only branch, its primary contact, and no equipment. */
export function getValuesForCustomer(database, customerId) {
  const listActiveRows = (entity) => database.listRows(entity, { customerId }).filter((row) => !row.archivedAt);
  const branches = listActiveRows('branch');
  const contacts = listActiveRows('contact');
  const contact = contacts.length === 1 ? contacts[0] : contacts.find((candidate) => candidate.isPrimary);
  return {
    customerId,
    branchId: branches.length === 1 ? branches[0].id : null,
    contactId: contact?.id ?? null,
    equipmentId: null,
  };
}

/** Returns the form values that change when equipment is chosen: it brings its customer and its branch. */
export function getValuesForEquipment(database, equipmentId, currentValues) {
  const equipment = database.getRow('equipment', equipmentId);
  if (!equipment) return { equipmentId: null };
  const { customerId, branchId } = equipment;
  const customerValues = customerId === currentValues.customerId ? {} : getValuesForCustomer(database, customerId);
  return { ...customerValues, ...(branchId && { branchId }), equipmentId };
}
