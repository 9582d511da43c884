-- Up Migration

CREATE TABLE companies (
  LIKE templates.entity INCLUDING ALL,
  name text NOT NULL,
  address_text text,
  phone text,
  time_zone text NOT NULL,
  currency text NOT NULL,
  language text NOT NULL,
  default_rate numeric NOT NULL CHECK (default_rate >= 0),
  wo_prefix text,
  primary_color text,
  accent_color text,
  logo_url text,
  next_wo_number integer NOT NULL,
  next_po_number integer NOT NULL,
  CHECK (id = company_id)
);

CREATE TABLE users (
  LIKE templates.entity INCLUDING ALL,
  name text NOT NULL,
  email text NOT NULL CONSTRAINT users_email_key UNIQUE,
  role text NOT NULL CHECK (role IN ('admin', 'dispatcher', 'technician', 'subcontractor', 'portal')),
  customer_id uuid,
  default_warehouse_id uuid,
  active boolean NOT NULL,
  language text,
  first_signed_in_at timestamptz,
  CHECK ((role = 'portal') = (customer_id IS NOT NULL))
);

CREATE TABLE api_keys (
  LIKE templates.entity INCLUDING ALL,
  label text NOT NULL,
  is_read_only boolean NOT NULL,
  key_prefix text,
  revoked_at timestamptz,
  last_used_at timestamptz
);

CREATE TABLE custom_field_defs (
  LIKE templates.entity INCLUDING ALL,
  entity text NOT NULL,
  key text NOT NULL,
  label text NOT NULL,
  type text NOT NULL CHECK (type IN ('text', 'number', 'date', 'bool', 'choice')),
  options text[],
  required boolean NOT NULL,
  sort_index integer NOT NULL,
  archived_at timestamptz,
  UNIQUE (company_id, entity, key)
);

CREATE TABLE notification_rules (
  LIKE templates.entity INCLUDING ALL,
  event text NOT NULL CHECK (event IN ('warranty_ending', 'contract_ending', 'wo_assigned', 'wo_completed')),
  lead_days integer NOT NULL CHECK (lead_days >= 0),
  recipients text[] NOT NULL,
  active boolean NOT NULL
);

CREATE TABLE notifications (
  LIKE templates.entity INCLUDING ALL,
  user_id uuid NOT NULL,
  kind text NOT NULL,
  title text NOT NULL,
  body text,
  entity text,
  row_id uuid,
  read boolean NOT NULL
);

CREATE TABLE articles (
  LIKE templates.entity INCLUDING ALL,
  title text NOT NULL,
  body text,
  tags text[] NOT NULL,
  audience text NOT NULL CHECK (audience IN ('staff', 'subcontractors', 'everyone'))
);

CREATE TABLE customers (
  LIKE templates.entity INCLUDING ALL,
  name text NOT NULL,
  address text,
  phone text,
  email text,
  latitude numeric CHECK (latitude BETWEEN -90 AND 90),
  longitude numeric CHECK (longitude BETWEEN -180 AND 180),
  default_rate numeric NOT NULL CHECK (default_rate >= 0),
  currency text NOT NULL,
  notes text,
  archived_at timestamptz
);

CREATE TABLE branches (
  LIKE templates.entity INCLUDING ALL,
  customer_id uuid NOT NULL,
  name text NOT NULL,
  address text,
  latitude numeric CHECK (latitude BETWEEN -90 AND 90),
  longitude numeric CHECK (longitude BETWEEN -180 AND 180),
  archived_at timestamptz
);

CREATE TABLE contacts (
  LIKE templates.entity INCLUDING ALL,
  customer_id uuid NOT NULL,
  branch_id uuid,
  name text NOT NULL,
  email text,
  phone text,
  is_primary boolean NOT NULL,
  portal_user_id uuid,
  archived_at timestamptz
);

CREATE TABLE labor_rates (
  LIKE templates.entity INCLUDING ALL,
  customer_id uuid NOT NULL,
  work_type text NOT NULL CHECK (work_type IN ('repair', 'maintenance', 'support', 'information')),
  hourly_rate numeric NOT NULL CHECK (hourly_rate >= 0),
  UNIQUE (customer_id, work_type, company_id)
);

CREATE TABLE hours_banks (
  LIKE templates.entity INCLUDING ALL,
  customer_id uuid NOT NULL,
  purchased_hours numeric NOT NULL CHECK (purchased_hours >= 0),
  used_hours numeric NOT NULL CHECK (used_hours >= 0),
  expires_on date
);

CREATE TABLE hours_bank_top_ups (
  LIKE templates.entity INCLUDING ALL,
  hours_bank_id uuid NOT NULL,
  hours numeric NOT NULL CHECK (hours > 0)
);

CREATE TABLE equipment (
  LIKE templates.entity INCLUDING ALL,
  serial text NOT NULL,
  serial_key text NOT NULL,
  name text,
  model text,
  customer_id uuid,
  branch_id uuid,
  technician_id uuid,
  ownership text NOT NULL CHECK (ownership IN ('owned', 'rented', 'sold', 'maintained')),
  sale_date date,
  warranty_end date,
  contract_end date,
  notes text,
  archived_at timestamptz,
  UNIQUE (serial_key, company_id)
);

CREATE TABLE maintenance_schedules (
  LIKE templates.entity INCLUDING ALL,
  equipment_id uuid NOT NULL,
  interval_value integer NOT NULL CHECK (interval_value > 0),
  interval_unit text NOT NULL CHECK (interval_unit IN ('day', 'week', 'month')),
  start_date date NOT NULL,
  next_due date NOT NULL,
  lead_days integer NOT NULL CHECK (lead_days >= 0),
  template_id uuid,
  work_order_type text NOT NULL CHECK (work_order_type IN ('repair', 'maintenance', 'support', 'information')),
  description text,
  assignee_ids uuid[] NOT NULL,
  active boolean NOT NULL
);

CREATE TABLE checklist_templates (
  LIKE templates.entity INCLUDING ALL,
  name text NOT NULL,
  items jsonb NOT NULL
);

CREATE TABLE questionnaire_templates (
  LIKE templates.entity INCLUDING ALL,
  name text NOT NULL,
  questions jsonb NOT NULL,
  archived_at timestamptz
);

CREATE TABLE work_orders (
  LIKE templates.entity INCLUDING ALL,
  number text NOT NULL,
  customer_id uuid,
  description text NOT NULL,
  type text NOT NULL CHECK (type IN ('repair', 'maintenance', 'support', 'information')),
  priority text NOT NULL CHECK (priority IN ('low', 'normal', 'high')),
  status text NOT NULL
    CHECK (status IN ('new', 'assigned', 'in_progress', 'on_hold', 'completed', 'closed', 'cancelled')),
  status_reason text,
  branch_id uuid,
  contact_id uuid,
  equipment_id uuid,
  assignee_ids uuid[] NOT NULL,
  due_date date,
  customer_reference text,
  use_hours_bank boolean NOT NULL,
  labor_billing_type text NOT NULL CHECK (labor_billing_type IN ('chargeable', 'warranty', 'contract', 'no_charge')),
  parts_billing_type text NOT NULL CHECK (parts_billing_type IN ('chargeable', 'warranty', 'contract', 'no_charge')),
  completed_at timestamptz,
  schedule_id uuid,
  schedule_due_date date,
  CHECK (customer_id IS NOT NULL OR equipment_id IS NOT NULL)
);

CREATE TABLE work_order_events (
  LIKE templates.entity INCLUDING ALL,
  work_order_id uuid NOT NULL,
  kind text NOT NULL,
  details jsonb
);

CREATE TABLE labor_entries (
  LIKE templates.entity INCLUDING ALL,
  work_order_id uuid NOT NULL,
  technician_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  ended_at timestamptz CHECK (ended_at >= started_at),
  worked_hours numeric CHECK (worked_hours >= 0),
  billable_hours numeric CHECK (billable_hours >= 0),
  rate numeric NOT NULL CHECK (rate >= 0),
  description text,
  hours_bank_id uuid
);

CREATE TABLE notes (
  LIKE templates.entity INCLUDING ALL,
  work_order_id uuid NOT NULL,
  author_id uuid,
  body text NOT NULL,
  is_customer_visible boolean NOT NULL
);

CREATE TABLE visits (
  LIKE templates.entity INCLUDING ALL,
  work_order_id uuid NOT NULL,
  technician_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at)
);

CREATE TABLE work_order_tasks (
  LIKE templates.entity INCLUDING ALL,
  work_order_id uuid NOT NULL,
  label text NOT NULL,
  checklist_name text,
  required boolean NOT NULL,
  sort_index integer NOT NULL,
  done boolean NOT NULL,
  done_by uuid,
  done_at timestamptz
);

CREATE TABLE questionnaire_responses (
  LIKE templates.entity INCLUDING ALL,
  work_order_id uuid NOT NULL,
  template_id uuid,
  name text NOT NULL,
  questions jsonb NOT NULL,
  answers jsonb NOT NULL
);

CREATE TABLE part_usages (
  LIKE templates.entity INCLUDING ALL,
  work_order_id uuid NOT NULL,
  part_id uuid NOT NULL,
  warehouse_id uuid NOT NULL,
  technician_id uuid,
  quantity numeric NOT NULL CHECK (quantity > 0),
  part_name text NOT NULL,
  part_unit text,
  unit_price numeric NOT NULL CHECK (unit_price >= 0),
  unit_cost numeric NOT NULL CHECK (unit_cost >= 0)
);

CREATE TABLE planned_parts (
  LIKE templates.entity INCLUDING ALL,
  work_order_id uuid NOT NULL,
  part_id uuid NOT NULL,
  qty numeric NOT NULL CHECK (qty > 0),
  remaining_qty numeric NOT NULL CHECK (remaining_qty BETWEEN 0 AND qty)
);

CREATE TABLE extra_charges (
  LIKE templates.entity INCLUDING ALL,
  work_order_id uuid NOT NULL,
  description text NOT NULL,
  part_id uuid,
  quantity numeric NOT NULL CHECK (quantity > 0),
  unit_price numeric NOT NULL CHECK (unit_price >= 0)
);

CREATE TABLE attachments (
  LIKE templates.entity INCLUDING ALL,
  owner_type text NOT NULL CHECK (owner_type IN ('work_order', 'equipment', 'article', 'customer', 'company')),
  owner_id uuid NOT NULL,
  work_order_id uuid CHECK (work_order_id = owner_id),
  kind text NOT NULL CHECK (kind IN ('photo', 'document', 'signature')),
  signer_name text,
  file_name text,
  file_url text NOT NULL,
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  is_customer_visible boolean NOT NULL,
  CHECK ((owner_type = 'work_order') = (work_order_id IS NOT NULL))
);

CREATE TABLE billing_records (
  LIKE templates.entity INCLUDING ALL,
  work_order_id uuid NOT NULL,
  labor_amount numeric NOT NULL,
  parts_amount numeric NOT NULL,
  invoice_reference text
);

CREATE TABLE parts (
  LIKE templates.entity INCLUDING ALL,
  sku text NOT NULL,
  sku_key text NOT NULL,
  name text NOT NULL,
  unit text,
  cost numeric NOT NULL CHECK (cost >= 0),
  price numeric NOT NULL CHECK (price >= 0),
  min_qty numeric NOT NULL CHECK (min_qty >= 0),
  barcode text,
  preferred_supplier_id uuid,
  archived_at timestamptz,
  UNIQUE (sku_key, company_id)
);

CREATE TABLE warehouses (
  LIKE templates.entity INCLUDING ALL,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('site', 'truck')),
  address text,
  archived_at timestamptz
);

CREATE TABLE stock (
  LIKE templates.entity INCLUDING ALL,
  part_id uuid NOT NULL,
  warehouse_id uuid NOT NULL,
  on_hand numeric NOT NULL,
  counted_at timestamptz,
  UNIQUE (part_id, warehouse_id, company_id)
);

CREATE TABLE stock_movements (
  LIKE templates.entity INCLUDING ALL,
  kind text NOT NULL CHECK (kind IN ('adjustment', 'count', 'transfer', 'usage', 'reception')),
  part_id uuid NOT NULL,
  warehouse_id uuid NOT NULL,
  destination_warehouse_id uuid,
  quantity numeric NOT NULL,
  counted_quantity numeric,
  reason text,
  occurred_at timestamptz NOT NULL,
  work_order_id uuid,
  purchase_order_id uuid,
  offset_movement_id uuid,
  CHECK ((kind = 'transfer') = (destination_warehouse_id IS NOT NULL))
);

CREATE TABLE part_demands (
  LIKE templates.entity INCLUDING ALL,
  part_id uuid NOT NULL CHECK (part_id = id),
  to_plan numeric NOT NULL CHECK (to_plan >= 0)
);

CREATE TABLE suppliers (
  LIKE templates.entity INCLUDING ALL,
  name text NOT NULL,
  email text,
  phone text,
  address text,
  notes text,
  archived_at timestamptz
);

CREATE TABLE supplier_parts (
  LIKE templates.entity INCLUDING ALL,
  supplier_id uuid NOT NULL,
  part_id uuid NOT NULL,
  supplier_sku text NOT NULL,
  UNIQUE (part_id, supplier_id, company_id)
);

CREATE TABLE purchase_orders (
  LIKE templates.entity INCLUDING ALL,
  number text NOT NULL,
  supplier_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'sent', 'partially_received', 'received', 'cancelled')),
  ship_to_kind text NOT NULL CHECK (ship_to_kind IN ('company', 'warehouse', 'customer')),
  ship_to_id uuid,
  receive_warehouse_id uuid,
  notes text,
  sent_at timestamptz,
  CHECK (ship_to_kind = 'customer' OR receive_warehouse_id IS NOT NULL)
);

CREATE TABLE purchase_order_lines (
  LIKE templates.entity INCLUDING ALL,
  purchase_order_id uuid NOT NULL,
  part_id uuid NOT NULL,
  qty_ordered numeric NOT NULL CHECK (qty_ordered > 0),
  qty_received numeric NOT NULL CHECK (qty_received BETWEEN 0 AND qty_ordered),
  unit_cost numeric NOT NULL CHECK (unit_cost >= 0)
);

CREATE TABLE receptions (
  LIKE templates.entity INCLUDING ALL,
  purchase_order_id uuid NOT NULL,
  received_at timestamptz NOT NULL,
  lines jsonb NOT NULL
);
