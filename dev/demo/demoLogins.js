export const DEMO_PASSWORD = 'wrenchbook-demo';

export const DEMO_LOGINS = {
  admin: 'ines@example.com',
  dispatcher: 'ruth@example.com',
  technician: 'marco@example.com',
  subcontractor: 'theo@example.com',
  portal: 'dana@example.com',
};
