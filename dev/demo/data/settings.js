export const CHECKLISTS = {
  coolerRepair: {
    name: 'Cooler repair',
    items: [
      { label: 'Lock out power', required: true },
      { label: 'Clean condenser coil' },
      { label: 'Leak check', required: true },
      { label: 'Inspect door seal' },
    ],
  },
  coolerService: {
    name: 'Cooler service',
    items: [
      { label: 'Clean both coils', required: true },
      { label: 'Clear the drain line' },
      { label: 'Test the defrost cycle', required: true },
      { label: 'Check door heater and hinges' },
    ],
  },
  rooftopService: {
    name: 'Rooftop unit service',
    items: [
      { label: 'Lock out power', required: true },
      { label: 'Replace filters', required: true },
      { label: 'Check belt tension' },
      { label: 'Test the economizer damper' },
      { label: 'Refit all panel screws', required: true },
    ],
  },
};

export const QUESTIONNAIRES = {
  readings: {
    name: 'Refrigeration readings',
    questions: [
      { key: 'arrival', label: 'Temperature on arrival (°F)', type: 'number', required: true },
      { key: 'leaving', label: 'Temperature on leaving (°F)', type: 'number', required: true },
      { key: 'product_moved', label: 'Was product moved to other storage?', type: 'yesno' },
      { key: 'condition', label: 'Overall condition', type: 'choice', options: ['Good', 'Fair', 'Replace soon'] },
      { key: 'advice', label: 'Advice for the customer', type: 'text' },
    ],
  },
};

export const CUSTOM_FIELDS = {
  afterHours: { entity: 'workOrder', key: 'after_hours', label: 'After-hours call', type: 'bool' },
  access: {
    entity: 'workOrder',
    key: 'access',
    label: 'Access',
    type: 'choice',
    options: ['Ground level', 'Roof ladder', 'Lift needed'],
    sortIndex: 1,
  },
  refrigerant: {
    entity: 'equipment',
    key: 'refrigerant',
    label: 'Refrigerant',
    type: 'choice',
    options: ['R-448A', 'R-410A', 'R-290'],
  },
  paymentTerms: { entity: 'customer', key: 'payment_terms', label: 'Payment terms', type: 'text' },
};

export const NOTIFICATION_RULES = {
  assigned: { event: 'wo_assigned', recipients: ['technician'] },
  completed: { event: 'wo_completed', recipients: ['customer_contact'] },
  warranty: { event: 'warranty_ending', leadDays: 30, recipients: ['technician', 'customer_contact'] },
  contract: { event: 'contract_ending', leadDays: 45, recipients: ['customer_contact'] },
};
