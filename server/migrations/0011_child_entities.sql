-- Up Migration

-- The entities of which a work order may have children. A pull looks in no other child table, so whatever inserts a
-- child row must add its entity here. An entity without rows only costs a lookup, so existing work orders list all.
ALTER TABLE work_orders ADD COLUMN child_entities text[] NOT NULL DEFAULT ARRAY[
  'workOrderEvent', 'laborEntry', 'note', 'visit', 'workOrderTask', 'questionnaireResponse', 'partUsage',
  'plannedPart', 'extraCharge', 'attachment'
];
ALTER TABLE work_orders ALTER COLUMN child_entities DROP DEFAULT;
