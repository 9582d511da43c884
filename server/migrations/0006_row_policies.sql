-- Up Migration

DO $$
DECLARE
  company_table text;
BEGIN
  FOR company_table IN
    SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'company_id'
  LOOP
    CALL protect_company_table(company_table::regclass);
  END LOOP;
END $$;

ALTER TABLE auth_attempts ENABLE ROW LEVEL SECURITY;
CREATE POLICY owner_only ON auth_attempts USING (false);

-- `(SELECT function())` is evaluated once per statement instead of once per row.
-- A subquery on another table sees only the rows that the policies of that table allow.

-- Every role.
CREATE POLICY readers ON companies FOR SELECT USING (true);
CREATE POLICY readers ON change_log FOR SELECT USING (true);
CREATE POLICY readers ON row_removals FOR SELECT USING (true);
CREATE POLICY readers ON notifications FOR SELECT USING (user_id = (SELECT actor_user_id()));
CREATE POLICY readers ON users FOR SELECT USING (
  (SELECT is_employee()) OR role <> 'portal' OR customer_id = (SELECT actor_customer_id())
);
CREATE POLICY readers ON articles FOR SELECT USING (
  (SELECT is_employee()) OR audience = 'everyone' OR (audience = 'subcontractors' AND (SELECT is_worker()))
);

-- The office.
CREATE POLICY readers ON api_keys FOR SELECT USING ((SELECT actor_role()) = 'admin');
CREATE POLICY readers ON notification_rules FOR SELECT USING ((SELECT is_office()));
CREATE POLICY readers ON billing_records FOR SELECT USING ((SELECT is_office()));

-- The office and technicians.
CREATE POLICY readers ON labor_rates FOR SELECT USING ((SELECT is_employee()));
CREATE POLICY readers ON maintenance_schedules FOR SELECT USING ((SELECT is_employee()));
CREATE POLICY readers ON stock_movements FOR SELECT USING ((SELECT is_employee()));
CREATE POLICY readers ON part_demands FOR SELECT USING ((SELECT is_employee()));
CREATE POLICY readers ON suppliers FOR SELECT USING ((SELECT is_employee()));
CREATE POLICY readers ON supplier_parts FOR SELECT USING ((SELECT is_employee()));
CREATE POLICY readers ON purchase_orders FOR SELECT USING ((SELECT is_employee()));
CREATE POLICY readers ON purchase_order_lines FOR SELECT USING ((SELECT is_employee()));
CREATE POLICY readers ON receptions FOR SELECT USING ((SELECT is_employee()));

-- Subcontractors too.
CREATE POLICY readers ON custom_field_defs FOR SELECT USING ((SELECT is_worker()));
CREATE POLICY readers ON checklist_templates FOR SELECT USING ((SELECT is_worker()));
CREATE POLICY readers ON questionnaire_templates FOR SELECT USING ((SELECT is_worker()));
CREATE POLICY readers ON parts FOR SELECT USING ((SELECT is_worker()));
CREATE POLICY readers ON warehouses FOR SELECT USING ((SELECT is_employee()) OR id = (SELECT actor_warehouse_id()));
CREATE POLICY readers ON stock FOR SELECT USING (
  (SELECT is_employee()) OR warehouse_id = (SELECT actor_warehouse_id())
);

-- Work orders: a subcontractor's assigned ones, and those of a portal user's customer.
CREATE POLICY readers ON work_order_assignees FOR SELECT USING (
  (SELECT is_employee()) OR user_id = (SELECT actor_user_id())
);
CREATE POLICY readers ON work_orders FOR SELECT USING (
  (SELECT is_employee())
  OR customer_id = (SELECT actor_customer_id())
  OR (
    (SELECT actor_role()) = 'subcontractor'
    AND id IN (SELECT work_order_id FROM work_order_assignees WHERE user_id = actor_user_id())
  )
);

-- Children of work orders.
CREATE POLICY readers ON labor_entries FOR SELECT USING (
  (SELECT is_employee()) OR EXISTS (SELECT FROM work_orders WHERE work_orders.id = work_order_id)
);
CREATE POLICY readers ON part_usages FOR SELECT USING (
  (SELECT is_employee()) OR EXISTS (SELECT FROM work_orders WHERE work_orders.id = work_order_id)
);
CREATE POLICY readers ON visits FOR SELECT USING (
  (SELECT is_employee()) OR EXISTS (SELECT FROM work_orders WHERE work_orders.id = work_order_id)
);
CREATE POLICY readers ON work_order_tasks FOR SELECT USING (
  (SELECT is_employee()) OR EXISTS (SELECT FROM work_orders WHERE work_orders.id = work_order_id)
);
CREATE POLICY readers ON questionnaire_responses FOR SELECT USING (
  (SELECT is_employee()) OR EXISTS (SELECT FROM work_orders WHERE work_orders.id = work_order_id)
);
CREATE POLICY readers ON notes FOR SELECT USING (
  (SELECT is_employee())
  OR (
    ((SELECT is_worker()) OR is_customer_visible)
    AND EXISTS (SELECT FROM work_orders WHERE work_orders.id = work_order_id)
  )
);
CREATE POLICY readers ON work_order_events FOR SELECT USING (
  (SELECT is_employee())
  OR ((SELECT is_worker()) AND EXISTS (SELECT FROM work_orders WHERE work_orders.id = work_order_id))
);
CREATE POLICY readers ON planned_parts FOR SELECT USING (
  (SELECT is_employee())
  OR ((SELECT is_worker()) AND EXISTS (SELECT FROM work_orders WHERE work_orders.id = work_order_id))
);
CREATE POLICY readers ON extra_charges FOR SELECT USING (
  (SELECT is_employee())
  OR ((SELECT is_worker()) AND EXISTS (SELECT FROM work_orders WHERE work_orders.id = work_order_id))
);

-- Customer data: a portal user's own, and what a subcontractor's work orders name.
CREATE POLICY readers ON customers FOR SELECT USING (
  (SELECT is_employee())
  OR id = (SELECT actor_customer_id())
  OR ((SELECT is_worker()) AND EXISTS (SELECT FROM work_orders WHERE work_orders.customer_id = customers.id))
);
CREATE POLICY readers ON branches FOR SELECT USING (
  (SELECT is_employee())
  OR customer_id = (SELECT actor_customer_id())
  OR ((SELECT is_worker()) AND EXISTS (SELECT FROM work_orders WHERE work_orders.branch_id = branches.id))
);
CREATE POLICY readers ON contacts FOR SELECT USING (
  (SELECT is_employee())
  OR customer_id = (SELECT actor_customer_id())
  OR ((SELECT is_worker()) AND EXISTS (SELECT FROM work_orders WHERE work_orders.contact_id = contacts.id))
);
CREATE POLICY readers ON equipment FOR SELECT USING (
  (SELECT is_employee())
  OR customer_id = (SELECT actor_customer_id())
  OR ((SELECT is_worker()) AND EXISTS (SELECT FROM work_orders WHERE work_orders.equipment_id = equipment.id))
);
CREATE POLICY readers ON hours_banks FOR SELECT USING (
  (SELECT is_employee()) OR customer_id = (SELECT actor_customer_id())
);
CREATE POLICY readers ON hours_bank_top_ups FOR SELECT USING (
  (SELECT is_employee()) OR EXISTS (SELECT FROM hours_banks WHERE hours_banks.id = hours_bank_id)
);

-- A file is readable with its owner. Portal users get a work order's, a unit's or their customer's file only when it
-- is customer-visible. Subcontractors get no customer files, which hold contracts and prices.
CREATE POLICY readers ON attachments FOR SELECT USING (
  (SELECT is_employee())
  OR CASE owner_type
    WHEN 'company' THEN true
    WHEN 'article' THEN EXISTS (SELECT FROM articles WHERE articles.id = owner_id)
    WHEN 'customer' THEN is_customer_visible AND owner_id = (SELECT actor_customer_id())
    WHEN 'equipment' THEN
      (is_customer_visible OR (SELECT is_worker())) AND EXISTS (SELECT FROM equipment WHERE equipment.id = owner_id)
    WHEN 'work_order' THEN
      (is_customer_visible OR (SELECT is_worker())) AND EXISTS (SELECT FROM work_orders WHERE work_orders.id = owner_id)
  END
);
