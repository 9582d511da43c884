.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

a.card:is(:hover, :active, [aria-current='true']) {
  border-color: var(--primary);
}

.rows {
  overflow: hidden;
  padding: 0;
}

.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 12px 16px;
}

.row + .row::before {
  position: absolute;
  inset: 0 16px auto;
  border-top: 1px solid var(--border);
  content: '';
}

.row > .icon {
  color: var(--tone-text, var(--text-secondary));
}

.row-link {
  font-weight: 500;
}

/* Extends the link's target to its whole row. */
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

.row:has(.row-link:is(:hover, :active)) {
  background: var(--primary-tint);
}

.amount {
  flex: none;
  max-width: 45%;
  color: var(--tone-text);
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.badge,
.banner {
  background: var(--tone-fill);
  color: var(--tone-text);
}

.badge {
  flex: none;
  margin-left: auto;
  padding: 3px 10px;
  border-radius: 1em;
  font-size: 0.75rem;
  font-weight: 500;
  line-height: 1.33;
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-radius: 8px;
}

.tile,
.avatar,
.empty-icon {
  display: grid;
  flex: none;
  place-items: center;
  background: var(--primary-tint);
  color: var(--primary);
}

.tile {
  width: 40px;
  height: 40px;
  border-radius: 10px;
}

.avatar {
  width: 1.75rem;
  height: 1.75rem;
  border-radius: 50%;
  font-size: 0.75rem;
  font-weight: 600;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 360px;
  margin-inline: auto;
  padding-block: 32px;
  text-align: center;
}

.empty-state .button {
  margin-top: 12px;
}

.empty-icon {
  width: 96px;
  height: 96px;
  margin-bottom: 8px;
  border-radius: 50%;
}

.empty-icon .icon {
  width: 44px;
  height: 44px;
}

.bank-card {
  display: grid;
  gap: 4px;
}

progress {
  overflow: hidden;
  width: 100%;
  height: 6px;
  margin-top: 4px;
  border: 0;
  border-radius: 3px;
  appearance: none;
  background: var(--border);
  color: var(--primary);
}

progress.is-expired {
  color: var(--outline);
}

progress::-webkit-progress-bar {
  background: var(--border);
}

progress::-webkit-progress-value {
  border-radius: 3px;
  background: currentColor;
}

progress::-moz-progress-bar {
  background: currentColor;
}

.toast {
  position: fixed;
  inset: auto 16px calc(var(--tab-bar-height) + 16px);
  z-index: 3;
  max-width: 480px;
  margin-inline: auto;
  padding: 14px 16px;
  border-radius: 8px;
  background: var(--text);
  color: var(--surface);
  animation: hide-toast 0.3s 8s forwards;
  pointer-events: none;
}

body:has(.floating) .toast {
  margin-bottom: 64px;
}

@keyframes hide-toast {
  to {
    opacity: 0;
    visibility: hidden;
  }
}

.reading-column {
  max-width: 720px;
}

.article {
  display: grid;
  gap: 12px;
}

.article > header {
  padding-bottom: 12px;
  border-bottom: 1px solid var(--border);
}

.article > p {
  font-size: 1.0625rem;
  line-height: 1.625rem;
}

.article-item {
  display: flex;
  align-items: start;
  gap: 12px;
}

.article-step,
.article-bullet {
  flex: 0 0 1.625rem;
  color: var(--primary);
  text-align: center;
}

.article-step {
  border-radius: 50%;
  background: var(--primary-tint);
  font-size: 0.8125rem;
}
