.work-order-card {
  --stripe-color: var(--tone-text);
  display: flex;
  flex-direction: column;
  gap: 2px;
  padding: 12px 12px 12px 18px;
  background-image: linear-gradient(to right, var(--stripe-color) 4px, transparent 4px);
}

.work-order-card.tone-warning {
  --stripe-color: var(--in-progress-stripe);
}

:is(.work-order-card, .bank-card) > :first-child {
  flex-wrap: wrap;
  justify-content: space-between;
  row-gap: 0;
}

.work-order-card > :last-child {
  min-height: 28px;
  margin-top: 2px;
}

.priority {
  display: flex;
  align-items: center;
  gap: 2px;
  color: var(--tone-text);
  font-weight: 500;
}

.steps {
  display: flex;
  margin-block: 8px 4px;
  color: var(--text-secondary);
  font-size: min(0.75rem, 3.6vw);
}

.steps li {
  --step-color: var(--border);
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  text-align: center;
}

.steps li + li::before {
  position: absolute;
  top: 11px;
  right: calc(50% + 16px);
  width: calc(100% - 32px);
  border-top: 2px solid var(--step-color);
  content: '';
}

.steps .icon {
  padding: 2px;
  border: 2px solid var(--outline);
  border-radius: 50%;
  color: transparent;
}

.steps .is-reached {
  --step-color: var(--primary);
}

.steps .is-reached .icon {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.steps [aria-current='step'] {
  color: var(--text);
  font-weight: 600;
}

.note {
  align-items: start;
}

.note b {
  color: var(--text);
}
