-- Rows as version 1.0 stores them. Do not adapt them to a later schema: converting them is the migrations' job.

INSERT INTO companies (
  company_id, id,
  version, created_at, updated_at, changed_at, change_sequence,
  name, time_zone, currency, language, default_rate, wo_prefix, next_wo_number, next_po_number
) VALUES (
  '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000001',
  1, '2027-01-05', '2027-01-05', '2027-01-05', 1,
  'Northside Refrigeration', 'America/Chicago', 'USD', 'en', 90.00, 'WO-', 42, 1
);

INSERT INTO users (
  company_id, id,
  version, created_at, updated_at, changed_at, change_sequence,
  name, email, role, active
) VALUES (
  '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002',
  1, '2027-01-05', '2027-01-05', '2027-01-05', 2,
  'Ines Park', 'ines@example.com', 'admin', true
);

INSERT INTO customers (
  company_id, id,
  version, created_at, updated_at, changed_at, change_sequence,
  name, default_rate, currency
) VALUES (
  '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000003',
  1, '2027-01-05', '2027-01-05', '2027-01-05', 3,
  'Harbor Market', 95.50, 'USD'
);

INSERT INTO equipment (
  company_id, id,
  version, created_at, updated_at, changed_at, change_sequence,
  serial, serial_key, customer_id, ownership, warranty_end
) VALUES (
  '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000004',
  1, '2027-01-05', '2027-01-05', '2027-01-05', 4,
  'KC-20931', 'kc-20931', '00000000-0000-4000-8000-000000000003', 'sold', '2027-03-01'
);

INSERT INTO work_orders (
  company_id, id,
  version, created_at, updated_at, changed_at, change_sequence,
  number, description, type, priority, status, use_hours_bank, labor_billing_type, parts_billing_type,
  customer_id, assignee_ids
) VALUES (
  '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000005',
  1, '2027-01-05', '2027-01-05', '2027-01-05', 5,
  'WO-00041', 'Cooler is warm', 'repair', 'normal', 'assigned', false, 'chargeable', 'chargeable',
  '00000000-0000-4000-8000-000000000003', '{00000000-0000-4000-8000-000000000002}'
);

INSERT INTO notes (
  company_id, id,
  version, created_at, updated_at, changed_at, change_sequence,
  work_order_id, body, is_customer_visible
) VALUES (
  '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000006',
  1, '2027-01-05', '2027-01-05', '2027-01-05', 6,
  '00000000-0000-4000-8000-000000000005', 'Gate code 4411', false
);

INSERT INTO attachments (
  company_id, id,
  version, created_at, updated_at, changed_at, change_sequence,
  owner_type, owner_id, work_order_id,
  kind, signer_name, file_url, mime, size_bytes, is_customer_visible
) VALUES (
  '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000007',
  1, '2027-01-05', '2027-01-05', '2027-01-05', 6,
  'work_order', '00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000005',
  'signature', 'Dana Whitlock', '/attachments/00000000-0000-4000-8000-000000000007', 'image/png', 900, true
);

INSERT INTO passwords (company_id, user_id, password_hash) VALUES (
  '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002',
  '$argon2id$v=19$m=19456,t=2,p=1$uO41aYmLEKIO5cDRqACubQ$v+qNqTYwXYPI7py1uzLmKVd7bSbYoMFoKgjLIaKw6OA'
);

INSERT INTO change_log (company_id, change_sequence, token) VALUES (
  '00000000-0000-4000-8000-000000000001', 6, '00000000-0000-4000-8000-0000000000ff'
);
