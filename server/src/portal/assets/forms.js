/* global document, window */

// Every form works without this script. It adds previews, early size checks and protection against lost input.

function createPreview(file) {
  const image = document.createElement('img');
  image.alt = '';
  image.src = URL.createObjectURL(file);
  image.addEventListener('error', () => image.remove());
  return image;
}

function enhanceFileInput(input) {
  const { maxBytes, maxCount, sizeMessage, countMessage } = input.dataset;
  const isTooLarge = (file) => file.size > Number(maxBytes);

  function createFileItem(file) {
    const item = document.createElement('li');
    item.classList.toggle('tone-error', isTooLarge(file));
    item.textContent = isTooLarge(file) ? `${file.name}: ${sizeMessage}` : file.name;
    if (file.type.startsWith('image/')) item.prepend(createPreview(file));
    return item;
  }

  function getValidationMessage(files) {
    if (files.length > Number(maxCount)) return countMessage;
    return files.some(isTooLarge) ? sizeMessage : '';
  }

  input.addEventListener('change', () => {
    const files = [...input.files];
    const list = input.closest('.field').querySelector('.selected-files');
    list.replaceChildren(...files.map(createFileItem));
    input.setCustomValidity(getValidationMessage(files));
  });
}

function enhancePasswordToggle(button) {
  const input = button.previousElementSibling;
  button.addEventListener('click', () => {
    input.type = input.type === 'password' ? 'text' : 'password';
    button.setAttribute('aria-pressed', input.type === 'text');
  });
}

function isSubmitting(form) {
  return form.querySelector('[aria-busy="true"]') !== null;
}

function preventRepeatedSubmit(form) {
  form.addEventListener('submit', (event) => {
    if (isSubmitting(form)) event.preventDefault();
    else event.submitter?.setAttribute('aria-busy', 'true');
  });
  const resetButtons = () => form.querySelector('[aria-busy]')?.removeAttribute('aria-busy');
  // The page stays in use when the user stops the request, or comes back to it through the history.
  window.navigation?.addEventListener('navigateerror', resetButtons);
  window.addEventListener('pageshow', resetButtons);
  form.addEventListener('input', resetButtons);
}

function confirmDiscard(form) {
  window.addEventListener('beforeunload', (event) => {
    if (form.querySelector('textarea').value.trim() && !isSubmitting(form)) event.preventDefault();
  });
}

document.querySelectorAll('input[type="file"]').forEach(enhanceFileInput);
document.querySelectorAll('[data-password-toggle]').forEach(enhancePasswordToggle);
document.querySelectorAll('form[method="post"]').forEach(preventRepeatedSubmit);
document.querySelectorAll('form[data-confirm-discard]').forEach(confirmDiscard);
