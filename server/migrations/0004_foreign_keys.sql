-- Up Migration

-- Every key includes company_id, so no row can refer to another company's row. Keys are checked at commit, because a
-- transaction saves its rows table by table.

ALTER TABLE users
  ADD FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, default_warehouse_id) REFERENCES warehouses DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE notifications
  ADD FOREIGN KEY (company_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE branches
  ADD FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE contacts
  ADD FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, branch_id) REFERENCES branches DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, portal_user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE labor_rates
  ADD FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE hours_banks
  ADD FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE hours_bank_top_ups
  ADD FOREIGN KEY (company_id, hours_bank_id) REFERENCES hours_banks DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE equipment
  ADD FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, branch_id) REFERENCES branches DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, technician_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE maintenance_schedules
  ADD FOREIGN KEY (company_id, equipment_id) REFERENCES equipment DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, template_id) REFERENCES checklist_templates DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE work_orders
  ADD FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, branch_id) REFERENCES branches DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, contact_id) REFERENCES contacts DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, equipment_id) REFERENCES equipment DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, schedule_id) REFERENCES maintenance_schedules DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE work_order_events
  ADD FOREIGN KEY (company_id, work_order_id) REFERENCES work_orders DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE labor_entries
  ADD FOREIGN KEY (company_id, work_order_id) REFERENCES work_orders DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, technician_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, hours_bank_id) REFERENCES hours_banks DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE notes
  ADD FOREIGN KEY (company_id, work_order_id) REFERENCES work_orders DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, author_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE visits
  ADD FOREIGN KEY (company_id, work_order_id) REFERENCES work_orders DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, technician_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE work_order_tasks
  ADD FOREIGN KEY (company_id, work_order_id) REFERENCES work_orders DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, done_by) REFERENCES users DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE questionnaire_responses
  ADD FOREIGN KEY (company_id, work_order_id) REFERENCES work_orders DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, template_id) REFERENCES questionnaire_templates DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE part_usages
  ADD FOREIGN KEY (company_id, work_order_id) REFERENCES work_orders DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, part_id) REFERENCES parts DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, warehouse_id) REFERENCES warehouses DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, technician_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE planned_parts
  ADD FOREIGN KEY (company_id, work_order_id) REFERENCES work_orders DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, part_id) REFERENCES parts DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE extra_charges
  ADD FOREIGN KEY (company_id, work_order_id) REFERENCES work_orders DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, part_id) REFERENCES parts DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE attachments
  ADD FOREIGN KEY (company_id, work_order_id) REFERENCES work_orders DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE billing_records
  ADD FOREIGN KEY (company_id, work_order_id) REFERENCES work_orders DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE parts
  ADD FOREIGN KEY (company_id, preferred_supplier_id) REFERENCES suppliers DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE stock_movements
  ADD FOREIGN KEY (company_id, part_id) REFERENCES parts DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, warehouse_id) REFERENCES warehouses DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, destination_warehouse_id) REFERENCES warehouses DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, work_order_id) REFERENCES work_orders DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, purchase_order_id) REFERENCES purchase_orders DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE stock
  ADD FOREIGN KEY (company_id, part_id) REFERENCES parts DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, warehouse_id) REFERENCES warehouses DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE part_demands
  ADD FOREIGN KEY (company_id, part_id) REFERENCES parts DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE supplier_parts
  ADD FOREIGN KEY (company_id, supplier_id) REFERENCES suppliers DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, part_id) REFERENCES parts DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE purchase_orders
  ADD FOREIGN KEY (company_id, supplier_id) REFERENCES suppliers DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, receive_warehouse_id) REFERENCES warehouses DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE purchase_order_lines
  ADD FOREIGN KEY (company_id, purchase_order_id) REFERENCES purchase_orders DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, part_id) REFERENCES parts DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE receptions
  ADD FOREIGN KEY (company_id, purchase_order_id) REFERENCES purchase_orders DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE work_order_assignees
  ADD FOREIGN KEY (company_id, work_order_id) REFERENCES work_orders DEFERRABLE INITIALLY DEFERRED,
  ADD FOREIGN KEY (company_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE passwords
  ADD FOREIGN KEY (company_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE sessions
  ADD FOREIGN KEY (company_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE link_tokens
  ADD FOREIGN KEY (company_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED;
