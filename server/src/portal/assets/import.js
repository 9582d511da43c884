/* global document, DOMParser */

// The file stays in its input and is sent with each step, so the server keeps nothing between the steps.

const POLL_INTERVAL_MS = 500;

const form = document.querySelector('#import-form');
const resultElement = document.querySelector('#import-result');
const failureElement = document.querySelector('#import-failure');
const progressElement = document.querySelector('#import-progress');
const progressBar = progressElement.querySelector('progress');

/** The user's choices, by column header. The server decides the other columns. */
const overrides = { mapping: new Map(), formats: new Map() };

function buildBody() {
  const { _csrf, collection, file } = form.elements;
  const body = new FormData();
  body.set('_csrf', _csrf.value);
  body.set('collection', collection.value);
  body.set('mapping', JSON.stringify(Object.fromEntries(overrides.mapping)));
  body.set('formats', JSON.stringify(Object.fromEntries(overrides.formats)));
  body.set('file', file.files[0]);
  return body;
}

/** A failed poll leaves the bar as it is. The import request itself reports any failure. */
async function updateProgress(importId) {
  const response = await fetch(`/portal/import/runs/${importId}`, { redirect: 'manual' }).catch(() => null);
  if (!response?.ok) return;
  const { processedCount, rowCount } = await response.json();
  progressBar.value = processedCount / Math.max(rowCount, 1);
}

/** `step` is 'preview', 'run', or null when no request is running. */
function showProgress(step) {
  for (const label of progressElement.querySelectorAll('[data-step]')) label.hidden = label.dataset.step !== step;
  for (const control of form.elements) control.disabled = step !== null;
  progressElement.hidden = step === null;
  progressBar.value = 0;
}

async function submitStep(step, url) {
  const focusedId = document.activeElement.id;
  const body = buildBody();
  failureElement.hidden = true;
  showProgress(step);
  try {
    const response = await fetch(url, { method: 'POST', body, redirect: 'error' });
    const result = new DOMParser().parseFromString(await response.text(), 'text/html').querySelector('#import-result');
    if (!result) throw new Error(`POST ${url} returned ${response.status} without a result`);
    resultElement.replaceChildren(...result.children);
  } catch (error) {
    failureElement.hidden = false;
    failureElement.scrollIntoView({ block: 'nearest' });
    throw error;
  } finally {
    showProgress(null);
    document.getElementById(focusedId)?.focus({ preventScroll: true });
  }
}

async function handleChange({ target }) {
  const column = target.closest('[data-header]');
  if (column) {
    overrides[target.closest('[data-option]').dataset.option].set(column.dataset.header, target.value || null);
  } else {
    overrides.mapping.clear();
    overrides.formats.clear();
    resultElement.replaceChildren();
  }
  if (form.elements.file.files.length === 0) return;
  await submitStep('preview', '/portal/import/preview');
  if (!column) resultElement.scrollIntoView();
}

async function handleSubmit(event) {
  event.preventDefault();
  const importId = event.submitter?.value;
  if (!importId) return;
  const pollTimer = setInterval(() => updateProgress(importId), POLL_INTERVAL_MS);
  await submitStep('run', `/portal/import/runs/${importId}`).finally(() => clearInterval(pollTimer));
  resultElement.scrollIntoView();
}

/** Selecting the same file again fires no change event, although the user may have corrected its content. */
function handleFileClick({ target }) {
  target.value = '';
  target.dispatchEvent(new Event('change', { bubbles: true }));
}

form.addEventListener('change', handleChange);
form.addEventListener('submit', handleSubmit);
form.elements.file.addEventListener('click', handleFileClick);
