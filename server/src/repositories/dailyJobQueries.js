// Each query names its company, so it gives the same result on the pool and under row policies.

export async function listCompanies(pool) {
  const { rows } = await pool.query('SELECT id, time_zone AS "timeZone" FROM companies ORDER BY created_at');
  return rows;
}

export async function listDueScheduleIds(pool, companyId, today) {
  const { rows } = await pool.query(
    `SELECT id FROM maintenance_schedules WHERE company_id = $1 AND active AND next_due - lead_days <= $2
     ORDER BY next_due, created_at`,
    [companyId, today],
  );
  return rows.map(({ id }) => id);
}

/** Returns the `[{ scheduleId, dueDate }]` that already have a work order, from each schedule's `nextDue` on. */
export async function listGeneratedDueDates(db, companyId, schedules) {
  const { rows } = await db.query(
    `SELECT schedule_id AS "scheduleId", schedule_due_date AS "dueDate"
     FROM unnest($2::uuid[], $3::date[]) AS schedules (id, next_due)
     JOIN work_orders ON schedule_id = schedules.id AND schedule_due_date >= next_due AND company_id = $1`,
    [companyId, schedules.map(({ id }) => id), schedules.map(({ nextDue }) => nextDue)],
  );
  return rows;
}

/**
 * Returns the `[{ equipmentId, ruleId, event, endDate, recipientKinds }]` that are due on `today` and not announced.
 * Without `equipmentIds`, all of the company's equipment is checked.
 */
export async function listDueExpiries(db, companyId, today, equipmentIds) {
  const { rows } = await db.query(
    `SELECT equipment.id AS "equipmentId", rules.id AS "ruleId", rules.event, coverage.end_date AS "endDate",
       rules.recipients AS "recipientKinds"
     FROM notification_rules AS rules
     JOIN equipment ON equipment.company_id = rules.company_id
     LEFT JOIN customers ON customers.company_id = equipment.company_id AND customers.id = equipment.customer_id
     CROSS JOIN LATERAL (
       SELECT CASE rules.event WHEN 'warranty_ending' THEN warranty_end ELSE contract_end END AS end_date
     ) AS coverage
     WHERE rules.company_id = $1 AND rules.active AND rules.event IN ('warranty_ending', 'contract_ending')
       AND coverage.end_date BETWEEN $2::date AND $2::date + rules.lead_days
       AND equipment.archived_at IS NULL AND customers.archived_at IS NULL
       ${equipmentIds ? 'AND equipment.id = ANY($3)' : ''}
       AND NOT EXISTS (
         SELECT FROM announced_expiries AS announced
         WHERE (announced.company_id, announced.equipment_id, announced.rule_id, announced.event, announced.end_date)
           = (rules.company_id, equipment.id, rules.id, rules.event, coverage.end_date)
       )`,
    equipmentIds ? [companyId, today, equipmentIds] : [companyId, today],
  );
  return rows;
}

/** `expiries` are results of `listDueExpiries`. */
export async function insertAnnouncedExpiries(db, companyId, expiries) {
  await db.query(
    `INSERT INTO announced_expiries (company_id, equipment_id, rule_id, event, end_date)
     SELECT $1, * FROM json_to_recordset($2) AS input("equipmentId" uuid, "ruleId" uuid, event text, "endDate" date)`,
    [companyId, JSON.stringify(expiries)],
  );
}

export async function listNotificationIdsReadBefore(pool, companyId, calendarDate) {
  const { rows } = await pool.query('SELECT id FROM notifications WHERE company_id = $1 AND read AND updated_at < $2', [
    companyId,
    calendarDate,
  ]);
  return rows.map(({ id }) => id);
}
