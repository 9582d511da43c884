-- Up Migration

-- Reports read a period of labor, and the labor that has no rate.
CREATE INDEX ON labor_entries (company_id, started_at, id);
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

-- The work orders that had an amount due as of a sequence value. Ready to bill then recomputes only later changes.
-- A row is only a cache and may be deleted at any time.
CREATE TABLE billing_checkpoints (
  company_id uuid PRIMARY KEY,
  change_sequence bigint NOT NULL,
  work_order_ids uuid[] NOT NULL
);
CALL protect_company_table('billing_checkpoints');
CREATE POLICY readers ON billing_checkpoints FOR SELECT USING ((SELECT is_office()));
CREATE INDEX ON billing_records (company_id, change_sequence);
