/** Every error code with its HTTP status. The app translates each code for its user. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  reference_not_found: 400,
  labor_end_before_start: 400,
  visit_end_before_start: 400,
  customer_mismatch: 400,
  current_password_incorrect: 400,
  import_file_invalid: 400,

  unauthenticated: 401,
  invalid_credentials: 401,
  link_invalid: 401,

  forbidden: 403,
  not_assigned: 403,
  signup_closed: 403,

  not_found: 404,

  already_exists: 409,
  already_signed_in: 409,
  billing_amount_changed: 409,
  completion_blocked: 409,
  contact_has_portal_access: 409,
  cursor_invalid: 409,
  work_order_billed: 409,
  customer_has_work_orders: 409,
  duplicate_custom_field: 409,
  duplicate_email: 409,
  duplicate_labor_rate: 409,
  duplicate_serial: 409,
  duplicate_sku: 409,
  duplicate_supplier_part: 409,
  invalid_assignee: 409,
  invalid_status_transition: 409,
  last_admin: 409,
  purchase_order_empty: 409,
  purchase_order_not_draft: 409,
  purchase_order_not_sent: 409,
  quantity_exceeds_remaining: 409,
  record_in_use: 409,
  signature_immutable: 409,
  user_inactive: 409,
  work_order_closed: 409,

  file_too_large: 413,
  request_too_large: 413,

  rate_limited: 429,

  internal_error: 500,
  service_unavailable: 503,
};
