import { SESSION_COOKIE } from '@wrenchbook/server/portal/session.js';
import { addUser, signUpCompany } from './testClients.js';

function extractText(html) {
  return html
    .replace(/<[^>]*>/g, ' ')
    .replaceAll('&#39;', "'")
    .replace(/\s+/g, ' ');
}

function extractHiddenFields(html) {
  const matches = [...html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
  return Object.fromEntries(matches.map(([, name, value]) => [name, value]));
}

function buildFormBody(fields, files) {
  if (!files) return new URLSearchParams(fields);
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  for (const file of files) body.append('file', file);
  return body;
}

/** An HTTP client for the portal that keeps cookies and follows redirects. `token` starts it signed in. */
export function createPortalClient(server, { token } = {}, cookies = new Map(token ? [[SESSION_COOKIE, token]] : [])) {
  /** Returns the response to one request: `{ status, headers, path, html, text, hiddenFields }`. */
  async function request(path, { headers, ...options } = {}) {
    const cookie = [...cookies].map(([name, value]) => `${name}=${value}`).join('; ');
    const allHeaders = { accept: 'text/html', cookie, ...headers };
    const response = await fetch(server.url + path, { ...options, headers: allHeaders, redirect: 'manual' });
    for (const header of response.headers.getSetCookie()) cookies.set(...header.split(';')[0].split('='));
    const html = await response.text();
    const content = { html, text: extractText(html), hiddenFields: extractHiddenFields(html) };
    return { status: response.status, headers: response.headers, path, ...content };
  }

  async function openPage(path, options) {
    const response = await request(path, options);
    const location = response.headers.get('location');
    return location ? openPage(location) : response;
  }

  /** Posts exactly `fields`; as multipart when `files` is given. */
  function postForm(path, fields, files) {
    return openPage(path, { method: 'POST', body: buildFormBody(fields, files) });
  }

  /** Like `postForm`, with the hidden fields of a freshly rendered form. */
  async function submitForm(path, fields, files) {
    const { hiddenFields } = await request(cookies.get(SESSION_COOKIE) ? '/portal/account' : '/portal/sign-in');
    return postForm(path, { ...hiddenFields, ...fields }, files);
  }

  return { cookies, request, openPage, postForm, submitForm };
}

/** Creates a company with one customer. `contact` is the API client of its portal user, `portal` the web client. */
export async function setUpPortalUser(server, customerFields = {}) {
  const admin = await signUpCompany(server);
  const customer = await admin.create('customers', { name: 'Harbor Market', ...customerFields });
  const contact = await addUser(admin, 'portal', { name: 'Dana Whitlock', customerId: customer.id });
  return { admin, customerId: customer.id, contact, portal: createPortalClient(server, contact) };
}
