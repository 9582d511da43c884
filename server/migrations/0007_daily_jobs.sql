-- Up Migration

-- The end dates that a rule has already announced for a piece of equipment.
CREATE TABLE announced_expiries (
  company_id uuid NOT NULL,
  equipment_id uuid NOT NULL,
  rule_id uuid NOT NULL,
  event text NOT NULL,
  end_date date NOT NULL,
  PRIMARY KEY (equipment_id, rule_id, event, end_date, company_id),
  FOREIGN KEY (company_id, equipment_id) REFERENCES equipment ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (company_id, rule_id) REFERENCES notification_rules ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON announced_expiries (rule_id);
CALL protect_company_table('announced_expiries');

CREATE INDEX ON notifications (row_id);
