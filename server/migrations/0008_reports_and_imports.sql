-- Up Migration

-- Reports read a period of labor, and the work orders that finished in a period.
CREATE INDEX ON labor_entries (company_id, started_at, id);
CREATE INDEX ON work_orders (company_id, (coalesce(completed_at, updated_at)));
CREATE INDEX ON labor_entries (company_id, work_order_id) WHERE rate = 0;

-- The progress and result of recent imports, so that any server can report them.
CREATE TABLE import_runs (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  processed_count integer NOT NULL,
  row_count integer NOT NULL,
  result json,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CALL protect_company_table('import_runs');
CREATE POLICY readers ON import_runs FOR SELECT USING ((SELECT is_office()));
