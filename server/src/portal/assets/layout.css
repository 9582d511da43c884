:root {
  --tab-bar-height: calc(48px + 1rem + env(safe-area-inset-bottom));
}

.container {
  max-width: 1120px;
  margin-inline: auto;
  padding-inline: max(16px, env(safe-area-inset-left), env(safe-area-inset-right));
}

.toolbar,
.auth-header {
  --focus-color: var(--toolbar-accent);
  background: var(--toolbar);
  color: var(--on-toolbar);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  font-size: 1.0625rem;
  font-weight: 600;
}

/* Logos are served on a white ground, in the dark color scheme too. */
.logo {
  --size: 36px;
  flex: none;
  max-width: calc(var(--size) * 2.5);
  height: var(--size);
  padding: 3px;
  border-radius: calc(var(--size) / 4);
  background: var(--on-toolbar);
  object-fit: contain;
}

.default-logo {
  display: grid;
  place-items: center;
  width: var(--size);
  background: var(--accent);
  color: var(--on-accent);
}

.default-logo .icon {
  width: 66%;
  height: 66%;
}

.tabs,
.tabs a,
.page-header {
  display: flex;
  align-items: center;
}

.page-header {
  gap: 4px;
}

.page-header > .icon-button {
  margin-left: -12px;
}

.subtitle {
  color: var(--text-secondary);
}

.columns,
.card-grid,
.list-controls {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.columns {
  align-items: start;
}

.auth {
  min-height: 100dvh;
  background: var(--surface);
}

/* The dark surface is too close to the toolbar's color to set the header apart. */
@media (prefers-color-scheme: dark) {
  .auth {
    background: var(--background);
  }
}

.auth-header {
  padding: 56px 24px 32px;
}

.auth-header .logo {
  --size: 56px;
  margin-bottom: 16px;
}

.auth-name {
  font-size: 1.75rem;
  font-weight: 600;
  line-height: 1.25;
}

.auth-tagline {
  margin-top: 4px;
  color: var(--on-toolbar-secondary);
}

.auth-content {
  padding: 24px;
}

@media (width < 900px) {
  .brand {
    position: absolute;
    top: 8px;
    right: 16px;
  }

  .brand-name {
    display: none;
  }

  .page-header {
    --focus-color: var(--toolbar-accent);
    min-height: 64px;
    padding-block: 8px;
    padding-right: 64px;
    background: var(--toolbar);
    color: var(--on-toolbar);
  }

  body:has(img.logo) .page-header {
    padding-right: 116px;
  }

  .subtitle {
    color: var(--on-toolbar-secondary);
    font-size: 0.8125rem;
  }

  .content {
    padding-block: 12px calc(var(--tab-bar-height) + 88px);
  }

  .content.is-form {
    padding-bottom: 0;
  }

  .tabs {
    position: fixed;
    inset: auto 0 0;
    z-index: 2;
    height: var(--tab-bar-height);
    padding-bottom: env(safe-area-inset-bottom);
    border-top: 1px solid var(--border);
    background: var(--surface);
  }

  .tabs a {
    flex: auto;
    flex-direction: column;
    gap: 2px;
    padding-inline: 4px;
    color: var(--text-secondary);
    font-size: min(0.75rem, 3.75vw);
    white-space: nowrap;
  }

  .tabs .icon {
    width: min(56px, 15vw);
    height: 30px;
    padding-block: 3px;
    border-radius: 15px;
  }

  .tabs [aria-current='page'] {
    color: var(--primary);
    font-weight: 600;
  }

  .tabs :is([aria-current='page'], :active) .icon {
    background: var(--primary-tint);
  }

  .button.floating {
    position: fixed;
    right: 16px;
    bottom: calc(var(--tab-bar-height) + 16px);
    z-index: 2;
    border-radius: 16px;
    box-shadow: 0 4px 12px rgb(0 0 0 / 25%);
  }
}
