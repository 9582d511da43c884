-- Up Migration

-- Requests run as this role, so that row policies apply. Roles are shared by all databases of a PostgreSQL server.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'wrenchbook_app') THEN
    CREATE ROLE wrenchbook_app NOLOGIN;
    GRANT wrenchbook_app TO CURRENT_USER;
  ELSIF NOT pg_has_role('wrenchbook_app', 'MEMBER') THEN
    GRANT wrenchbook_app TO CURRENT_USER;
  END IF;
END $$;

GRANT USAGE ON SCHEMA public TO wrenchbook_app;

-- The actor of the current transaction. A transaction-local setting reads as '' after commit, hence nullif.
CREATE FUNCTION actor_company_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('app.company_id', true), '')::uuid;
CREATE FUNCTION actor_user_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('app.user_id', true), '')::uuid;
CREATE FUNCTION actor_customer_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('app.customer_id', true), '')::uuid;
CREATE FUNCTION actor_warehouse_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('app.warehouse_id', true), '')::uuid;
CREATE FUNCTION actor_role() RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('app.role', true), '');
CREATE FUNCTION is_office() RETURNS boolean LANGUAGE sql STABLE PARALLEL SAFE
  RETURN actor_role() IN ('admin', 'dispatcher');
CREATE FUNCTION is_employee() RETURNS boolean LANGUAGE sql STABLE PARALLEL SAFE
  RETURN actor_role() IN ('admin', 'dispatcher', 'technician');
CREATE FUNCTION is_worker() RETURNS boolean LANGUAGE sql STABLE PARALLEL SAFE
  RETURN actor_role() IN ('admin', 'dispatcher', 'technician', 'subcontractor');

-- Confines a table to the actor's company. Only the role 'system', which the domain rules run as, may write it.
-- Every other role reads nothing until the table gets a policy of its own.
CREATE PROCEDURE protect_company_table(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', table_name);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO wrenchbook_app', table_name);
  -- Without the subselect, a prepared statement would keep the plan that suited the first company to run it.
  EXECUTE format(
    'CREATE POLICY company_rows ON %s AS RESTRICTIVE USING (company_id = (SELECT actor_company_id()))', table_name
  );
  EXECUTE format('CREATE POLICY system_access ON %s USING ((SELECT actor_role()) = ''system'')', table_name);
END $$;

-- Lets a request enqueue jobs in its own transaction without access to the queue's tables.
-- Jobs with a lower priority value run first.
CREATE FUNCTION enqueue_job(task_name text, payload json, priority integer DEFAULT 0) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog AS $$
BEGIN
  PERFORM graphile_worker.add_job(task_name, payload, priority => priority);
END $$;
REVOKE ALL ON FUNCTION enqueue_job FROM PUBLIC;
GRANT EXECUTE ON FUNCTION enqueue_job TO wrenchbook_app;

-- The columns and indexes that every entity table copies with LIKE. It holds no rows.
CREATE SCHEMA templates;
CREATE TABLE templates.entity (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  version integer NOT NULL,
  created_at timestamptz NOT NULL,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  custom_fields jsonb NOT NULL DEFAULT '{}',
  field_writes jsonb,
  search_text text,
  change_sequence bigint NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON templates.entity (company_id, created_at, id);
