@media (width >= 900px) {
  :root {
    --tab-bar-height: 0px;
  }

  .container {
    padding-inline: 32px;
  }

  .toolbar .container {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    column-gap: 24px;
  }

  .tabs a {
    gap: 8px;
    height: 64px;
    padding-inline: 16px;
    border-block: 3px solid transparent;
    color: var(--on-toolbar-secondary);
    font-weight: 500;
    outline-offset: -4px;
    white-space: nowrap;
  }

  .tabs .icon {
    width: 20px;
    height: 20px;
  }

  .tabs a:hover {
    background: var(--toolbar-field);
    color: var(--on-toolbar);
  }

  .tabs a[aria-current='page'] {
    border-bottom-color: var(--toolbar-accent);
    color: var(--on-toolbar);
  }

  .page-header {
    min-height: 100px;
    padding-block: 28px 16px;
  }

  .page-header h1,
  .auth-content h1 {
    font-size: 1.625rem;
    line-height: 1.3;
  }

  .content {
    padding-bottom: 48px;
  }

  .columns {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    column-gap: 24px;
  }

  /* The summary precedes the main column on a phone, and heads the side column here. */
  .has-summary {
    grid-template-rows: auto 1fr;
  }

  .has-summary .main-column {
    grid-area: 1 / 1 / span 2;
  }

  .card-grid,
  .list-controls,
  .field-grid {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .list-controls .chips {
    justify-content: end;
  }

  .page-form {
    padding: 24px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);
  }

  .form-footer {
    position: static;
    justify-content: end;
    margin: 0;
    padding: 20px 0 0;
  }

  .card.form > .button {
    align-self: end;
    min-width: 160px;
  }

  .auth {
    display: grid;
    grid-template-columns: 5fr 6fr;
  }

  .auth-header {
    align-content: center;
    padding: 64px;
  }

  .auth-header .logo {
    --size: 72px;
  }

  .auth-name {
    font-size: 2.25rem;
  }

  .auth-content {
    place-self: center;
    width: min(100%, 448px);
  }
}
