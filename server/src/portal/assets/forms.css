input,
select,
textarea,
button {
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

.form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.field-grid {
  display: grid;
  gap: 16px 24px;
}

.field {
  min-width: 0;
  padding: 0;
  border: 0;
}

.field > label,
.field > legend {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  font-size: 0.8125rem;
  font-weight: 500;
}

/* Below 16px, iOS zooms in on a focused field. */
input:not([type='radio'], [type='checkbox'], [type='file']),
select,
textarea {
  display: block;
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  appearance: none;
  background: var(--surface);
  font-size: 1rem;
  outline-offset: -1px;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--text-secondary);
}

.field-message {
  margin-top: 6px;
  color: var(--tone-text, var(--text-secondary));
  font-size: 0.8125rem;
}

.field-message:empty {
  display: none;
}

.input-group {
  position: relative;
  display: flex;
  align-items: center;
}

.input-group > :is(input, select):first-child {
  padding-right: 48px;
  text-overflow: ellipsis;
}

.input-group > :is(.icon-button, .icon) {
  position: absolute;
  right: 2px;
  color: var(--text-secondary);
}

.input-group > .icon {
  right: 12px;
  pointer-events: none;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  margin-block: -8px;
}

.checkbox input {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

.chips,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.actions {
  justify-content: center;
}

.chip {
  position: relative;
  display: flex;
  align-items: center;
  min-height: 48px;
  padding-inline: 18px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--surface);
  font-weight: 500;
}

.chip input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: var(--primary);
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
}

:is(.button, .chip, .text-button):is(:hover, :active) {
  background: var(--primary-tint);
}

.chip:is([aria-current='true'], :has(:checked)) {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.button.accent {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.button.accent:is(:hover, :active) {
  filter: brightness(1.07);
}

.button:disabled {
  opacity: 0.6;
  pointer-events: none;
}

.button[aria-busy='true'] .icon {
  display: none;
}

.button[aria-busy='true']::before {
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotate 0.8s linear infinite;
  content: '';
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
}

.icon-button:is(:hover, :active, [aria-pressed='true']) {
  background: color-mix(in srgb, currentColor 12%, transparent);
}

.text-button {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: 4px;
  min-height: 48px;
  margin: -4px -8px;
  padding-inline: 8px;
  border-radius: 8px;
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 600;
}

.text-button .icon {
  width: 18px;
  height: 18px;
}

.form-footer {
  position: sticky;
  bottom: 0;
  display: grid;
  margin-inline: -16px;
  padding: 12px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}
