-- Up Migration

DROP FUNCTION enqueue_job;

-- Jobs with a lower priority value run first.
CREATE FUNCTION enqueue_job(task_name text, payload json, priority integer DEFAULT 0) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog AS $$
BEGIN
  PERFORM graphile_worker.add_job(task_name, payload, priority => priority);
END $$;
REVOKE ALL ON FUNCTION enqueue_job FROM PUBLIC;
GRANT EXECUTE ON FUNCTION enqueue_job TO wrenchbook_app;
