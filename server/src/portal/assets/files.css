.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(112px, 30%), 1fr));
  gap: 8px;
}

.photos a {
  position: relative;
  display: block;
}

.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 10px;
  background: var(--border);
  object-fit: cover;
}

.photos a:is(:hover, :active) img {
  opacity: 0.85;
}

.photos .badge {
  position: absolute;
  bottom: 6px;
  left: 6px;
}

.drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 20px 16px;
  border: 1px dashed var(--outline);
  border-radius: 12px;
  color: var(--primary);
  font-weight: 600;
  text-align: center;
}

.banner + .drop-zone {
  margin-top: 8px;
}

.drop-zone:is(:hover, :focus-within) {
  border-color: var(--primary);
  background: var(--primary-tint);
}

.drop-zone:has(:focus-visible) {
  outline: 2px solid var(--primary);
}

/* forms.js lists the selection. Without scripts, the browser's own control stays visible and does that. */
@media (scripting: enabled) {
  .drop-zone input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

.selected-files li {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--tone-fill, var(--primary-tint));
  color: var(--tone-text);
}

.selected-files img {
  flex: none;
  width: 40px;
  height: 40px;
  border-radius: 6px;
  object-fit: cover;
}

.counts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(140px, 40%), 1fr));
  gap: 8px;
}

.counts li,
.format-question.tone-warning {
  display: grid;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--tone-fill);
  color: var(--tone-text);
}

.rows.is-scrollable {
  overflow-y: auto;
  max-height: 360px;
}

#import-progress {
  position: fixed;
  inset: auto 16px calc(var(--tab-bar-height) + 16px);
  z-index: 3;
  max-width: 480px;
  margin-inline: auto;
  box-shadow: 0 4px 24px rgb(0 0 0 / 25%);
}
