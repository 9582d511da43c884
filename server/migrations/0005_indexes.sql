-- Up Migration

-- Pulls read the tables that sync row by row in sequence order.
CREATE INDEX ON companies (company_id, change_sequence);
CREATE INDEX ON users (company_id, change_sequence);
CREATE INDEX ON custom_field_defs (company_id, change_sequence);
CREATE INDEX ON notification_rules (company_id, change_sequence);
CREATE INDEX ON articles (company_id, change_sequence);
CREATE INDEX ON customers (company_id, change_sequence);
CREATE INDEX ON branches (company_id, change_sequence);
CREATE INDEX ON contacts (company_id, change_sequence);
CREATE INDEX ON labor_rates (company_id, change_sequence);
CREATE INDEX ON hours_banks (company_id, change_sequence);
CREATE INDEX ON hours_bank_top_ups (company_id, change_sequence);
CREATE INDEX ON equipment (company_id, change_sequence);
CREATE INDEX ON maintenance_schedules (company_id, change_sequence);
CREATE INDEX ON checklist_templates (company_id, change_sequence);
CREATE INDEX ON questionnaire_templates (company_id, change_sequence);
CREATE INDEX ON work_orders (company_id, change_sequence);
CREATE INDEX ON parts (company_id, change_sequence);
CREATE INDEX ON warehouses (company_id, change_sequence);
CREATE INDEX ON stock (company_id, change_sequence);
CREATE INDEX ON part_demands (company_id, change_sequence);
CREATE INDEX ON suppliers (company_id, change_sequence);
CREATE INDEX ON supplier_parts (company_id, change_sequence);
CREATE INDEX ON purchase_orders (company_id, change_sequence);
CREATE INDEX ON purchase_order_lines (company_id, change_sequence);
CREATE INDEX ON receptions (company_id, change_sequence);
CREATE INDEX ON attachments (company_id, change_sequence) WHERE work_order_id IS NULL;
CREATE INDEX ON notifications (user_id, change_sequence);

-- Rows by the row that they refer to. A UUID is selective enough without company_id.
CREATE INDEX ON users (customer_id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON users (default_warehouse_id) WHERE default_warehouse_id IS NOT NULL;
CREATE INDEX ON branches (customer_id);
CREATE INDEX ON contacts (customer_id);
CREATE INDEX ON contacts (branch_id) WHERE branch_id IS NOT NULL;
CREATE INDEX ON contacts (portal_user_id) WHERE portal_user_id IS NOT NULL;
CREATE INDEX ON hours_banks (customer_id);
CREATE INDEX ON hours_bank_top_ups (hours_bank_id);
CREATE INDEX ON equipment (customer_id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON equipment (branch_id) WHERE branch_id IS NOT NULL;
CREATE INDEX ON maintenance_schedules (equipment_id);
CREATE INDEX ON maintenance_schedules (template_id) WHERE template_id IS NOT NULL;
CREATE INDEX ON work_orders (customer_id, created_at);
CREATE INDEX ON work_orders (branch_id) WHERE branch_id IS NOT NULL;
CREATE INDEX ON work_orders (contact_id) WHERE contact_id IS NOT NULL;
CREATE INDEX ON work_orders (equipment_id, created_at) WHERE equipment_id IS NOT NULL;
CREATE INDEX ON work_order_events (work_order_id);
CREATE INDEX ON labor_entries (work_order_id);
CREATE INDEX ON labor_entries (technician_id, created_at);
CREATE INDEX ON labor_entries (hours_bank_id) WHERE hours_bank_id IS NOT NULL;
CREATE INDEX ON notes (work_order_id);
CREATE INDEX ON visits (work_order_id);
CREATE INDEX ON work_order_tasks (work_order_id);
CREATE INDEX ON questionnaire_responses (work_order_id);
CREATE INDEX ON questionnaire_responses (template_id) WHERE template_id IS NOT NULL;
CREATE INDEX ON part_usages (work_order_id);
CREATE INDEX ON part_usages (part_id);
CREATE INDEX ON part_usages (warehouse_id);
CREATE INDEX ON planned_parts (work_order_id);
CREATE INDEX ON planned_parts (part_id);
CREATE INDEX ON extra_charges (work_order_id);
CREATE INDEX ON extra_charges (part_id) WHERE part_id IS NOT NULL;
CREATE INDEX ON attachments (work_order_id) WHERE work_order_id IS NOT NULL;
CREATE INDEX ON billing_records (work_order_id);
CREATE INDEX ON parts (preferred_supplier_id) WHERE preferred_supplier_id IS NOT NULL;
CREATE INDEX ON stock_movements (part_id, created_at);
CREATE INDEX ON stock_movements (warehouse_id);
CREATE INDEX ON stock_movements (destination_warehouse_id) WHERE destination_warehouse_id IS NOT NULL;
CREATE INDEX ON stock_movements (work_order_id) WHERE work_order_id IS NOT NULL;
CREATE INDEX ON stock_movements (purchase_order_id) WHERE purchase_order_id IS NOT NULL;
CREATE INDEX ON stock (warehouse_id);
CREATE INDEX ON part_demands (part_id);
CREATE INDEX ON supplier_parts (supplier_id);
CREATE INDEX ON purchase_orders (supplier_id);
CREATE INDEX ON purchase_orders (receive_warehouse_id) WHERE receive_warehouse_id IS NOT NULL;
CREATE INDEX ON purchase_order_lines (purchase_order_id);
CREATE INDEX ON purchase_order_lines (part_id);
CREATE INDEX ON receptions (purchase_order_id);
CREATE INDEX ON attachments (owner_id);
CREATE INDEX ON work_order_assignees (user_id, work_order_id, company_id);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON link_tokens (user_id);

-- Running timers, and the work orders that a device holds.
CREATE INDEX ON labor_entries (technician_id) WHERE ended_at IS NULL;
CREATE INDEX ON work_orders (company_id, created_at, id) WHERE status NOT IN ('closed', 'cancelled');
CREATE INDEX ON work_orders (company_id, changed_at) WHERE status IN ('closed', 'cancelled');

-- A schedule generates one work order per due date.
CREATE UNIQUE INDEX ON work_orders (schedule_id, schedule_due_date, company_id) WHERE schedule_id IS NOT NULL;
