/* Colors are variables of /portal/theme.css, which follows the company's branding and the color scheme. */

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/IBMPlexSans_400Regular.ttf');
}

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 500;
  font-display: swap;
  src: url('../fonts/IBMPlexSans_500Medium.ttf');
}

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/IBMPlexSans_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  scroll-padding-block: 16px 112px;
  -webkit-text-size-adjust: 100%;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4667 'IBM Plex Sans',
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
b,
strong {
  font-weight: 600;
}

h1,
.figure {
  font-size: 1.25rem;
  line-height: 1.4;
}

h2,
h3 {
  font-size: 1.0625rem;
  line-height: 1.41;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid var(--focus-color, var(--primary));
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: currentColor;
}

.secondary,
.caption,
.section-title {
  color: var(--text-secondary);
}

.caption,
.section-title {
  font-size: 0.8125rem;
  line-height: 1.385;
}

.caption .icon {
  width: 18px;
  height: 18px;
}

.section-title {
  margin-block: 4px -4px;
}

.nowrap {
  white-space: nowrap;
}

.multiline {
  white-space: pre-wrap;
}

.excerpt,
.work-order-card h3,
.row-link {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.line {
  display: flex;
  align-items: center;
  gap: 8px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.skip-link:not(:focus) {
  position: absolute;
  top: -100px;
}

@media (width < 900px) {
  .desktop-only {
    display: none !important;
  }
}
