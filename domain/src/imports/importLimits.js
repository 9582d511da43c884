export const IMPORT_COLLECTIONS = ['customers', 'equipment', 'parts', 'suppliers'];
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_COLUMNS = 300;
