import { readConfig } from './config.js';

const DATABASE_URL = 'postgres://localhost/wrenchbook';

test('an empty variable takes its default', () => {
  const config = readConfig({ DATABASE_URL, PORT: '', SIGNUP_MODE: '' });

  expect(config).toMatchObject({ host: '127.0.0.1', port: 3000, signupMode: 'first' });
});

test('PUBLIC_URL loses its trailing slash', () => {
  const config = readConfig({ DATABASE_URL, PUBLIC_URL: 'https://service.example.com/' });

  expect(config.publicUrl).toBe('https://service.example.com');
});

test.each([
  ['DATABASE_URL', ''],
  ['PORT', 'http'],
  ['PUBLIC_URL', 'service.example.com'],
  ['SMTP_URL', 'mail.example.com:25'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['SIGNUP_MODE', 'closed'],
])('the error for %s=%j names the variable', (name, value) => {
  expect(() => readConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});
