import path from 'node:path';
import { number, object, string } from 'yup';

function defineUrl(protocols) {
  const message = `\${path} must be a URL that starts with ${protocols.join('// or ')}//`;
  return string().test('url', message, (value) => !value || protocols.includes(URL.parse(value)?.protocol));
}

const environmentSchema = object({
  DATABASE_URL: string().required('DATABASE_URL must be set, as in postgres://user:password@host:5432/wrenchbook'),
  HOST: string().default('127.0.0.1'),
  PORT: number().integer().min(0).max(65_535).default(3000),
  PUBLIC_URL: defineUrl(['http:', 'https:']),
  MEDIA_DIRECTORY: string().default('media'),
  SMTP_URL: defineUrl(['smtp:', 'smtps:']).default('smtp://localhost:25'),
  MAIL_FROM: string().default('Wrenchbook <wrenchbook@localhost>'),
  RATE_LIMIT_PER_MINUTE: number().integer().min(1).default(1200),
  SIGNUP_MODE: string().oneOf(['first', 'open']).default('first'),
  TRUSTED_PROXIES: string().default('loopback'),
  LOG_LEVEL: string().oneOf(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Reads the server's settings. An empty variable counts as unset; an invalid one throws an error that names it. */
export function readConfig(environment) {
  const variables = Object.keys(environmentSchema.fields).map((name) => [name, environment[name] || undefined]);
  const values = environmentSchema.validateSync(Object.fromEntries(variables));

  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    publicUrl: (values.PUBLIC_URL ?? `http://localhost:${values.PORT}`).replace(/\/+$/, ''),
    mediaDirectory: path.resolve(values.MEDIA_DIRECTORY),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    signupMode: values.SIGNUP_MODE,
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
  };
}
