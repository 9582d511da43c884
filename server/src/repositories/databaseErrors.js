import pg from 'pg';

const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
];

function hasSqlStateClass(error, classes) {
  return error instanceof pg.DatabaseError && classes.includes(error.code.slice(0, 2));
}

/** True when PostgreSQL refused the data itself (invalid value, constraint, size limit), so a retry would fail too. */
export function isDataError(error) {
  return hasSqlStateClass(error, ['22', '23', '54']);
}

export function isDuplicateEmailError(error) {
  return error.constraint === 'users_email_key';
}

export function isConnectionError(error) {
  return (
    hasSqlStateClass(error, ['08', '53', '55', '57']) ||
    NETWORK_ERROR_CODES.includes(error.code) ||
    /^Connection terminated|connection error|timeout exceeded when trying to connect/.test(error.message)
  );
}
