-- Up Migration

-- One row per write transaction. A cursor names a row by sequence and token, so a database restored from a backup
-- does not recognize cursors issued after that backup.
CREATE TABLE change_log (
  company_id uuid NOT NULL,
  change_sequence bigint NOT NULL,
  token uuid NOT NULL DEFAULT gen_random_uuid(),
  PRIMARY KEY (company_id, change_sequence)
);

-- Rows that were deleted, or whose readers changed.
CREATE TABLE row_removals (
  company_id uuid NOT NULL,
  change_sequence bigint NOT NULL,
  entity text NOT NULL,
  row_id uuid NOT NULL,
  PRIMARY KEY (company_id, change_sequence)
);

-- The result of every mutation, returned again for a repeated id. A null error means applied.
CREATE TABLE mutation_results (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  error json,
  PRIMARY KEY (id, company_id)
);

-- An index of work_orders.assignee_ids: under row policies the array operators cannot use one.
CREATE TABLE work_order_assignees (
  company_id uuid NOT NULL,
  work_order_id uuid NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (work_order_id, user_id, company_id)
);

CREATE FUNCTION copy_work_order_assignees() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM work_order_assignees WHERE company_id = NEW.company_id AND work_order_id = NEW.id;
  END IF;
  INSERT INTO work_order_assignees SELECT NEW.company_id, NEW.id, unnest(NEW.assignee_ids);
  RETURN NULL;
END $$;

CREATE TRIGGER copy_inserted_assignees AFTER INSERT ON work_orders
  FOR EACH ROW WHEN (NEW.assignee_ids <> '{}') EXECUTE FUNCTION copy_work_order_assignees();
CREATE TRIGGER copy_updated_assignees AFTER UPDATE OF assignee_ids ON work_orders
  FOR EACH ROW WHEN (NEW.assignee_ids <> OLD.assignee_ids) EXECUTE FUNCTION copy_work_order_assignees();

-- Hashes are kept apart from the entity tables, so that no entity output can include one.
CREATE TABLE passwords (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  password_hash text NOT NULL,
  PRIMARY KEY (company_id, user_id)
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  last_used_at timestamptz NOT NULL,
  -- Until this instant the session may set a password without the current one.
  password_reset_until timestamptz
);

CREATE TABLE link_tokens (
  token_hash text PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('magic_link', 'invitation')),
  expires_at timestamptz NOT NULL
);

CREATE TABLE api_key_secrets (
  token_hash text PRIMARY KEY,
  company_id uuid NOT NULL,
  api_key_id uuid NOT NULL,
  FOREIGN KEY (company_id, api_key_id) REFERENCES api_keys ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);

-- Counts sign-in attempts and magic link requests per email address, across all servers.
CREATE TABLE auth_attempts (
  key_hash text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Serializes sign-ups and returns whether any company exists, which row policies would hide from the request.
CREATE FUNCTION lock_sign_up() RETURNS boolean LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended('sign_up', 0));
  RETURN EXISTS (SELECT FROM public.companies);
END $$;
REVOKE ALL ON FUNCTION lock_sign_up FROM PUBLIC;
GRANT EXECUTE ON FUNCTION lock_sign_up TO wrenchbook_app;
