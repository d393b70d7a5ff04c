@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-greek-wght-normal.woff2') format('woff2');
  unicode-range: U+0370-03FF;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
p:empty,
.legend:empty,
.tooltip:empty,
.countdown:empty {
  display: none !important;
}

/* All lengths are in rem, so that the whole page grows with a projector's resolution. */
html {
  --heading-size: 0.9375rem;
  font-size: max(100%, min(1.25vw, 2.22vh));
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.2;
  letter-spacing: -0.025em;
}
h2,
.control-label {
  font-size: var(--heading-size);
  font-weight: 600;
  letter-spacing: -0.01em;
}
h2 span,
th span {
  color: var(--secondaryText);
  font-weight: 400;
}
:focus-visible {
  outline: 0.125rem solid var(--accent);
  outline-offset: 0.125rem;
}

.secondary,
.caption {
  color: var(--secondaryText);
}
.caption,
.error {
  font-size: 0.875rem;
}
.error {
  color: var(--danger);
}
.icon {
  display: inline-flex;
  flex: none;
}
.icon svg {
  width: 1.25em;
  height: 1.25em;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 0.35em;
  padding: 0.25em 0.7em;
  border-radius: 2em;
  background: var(--fill);
  color: var(--secondaryText);
  font-size: 0.8125rem;
  font-weight: 600;
}
.badge[data-tone='good'] {
  background: var(--successTint);
  color: var(--success);
}
.badge[data-tone='warning'] {
  background: var(--warningTint);
  color: var(--warning);
}

@media (min-width: 900px) {
  h1 {
    font-size: 1.875rem;
  }
  html {
    --heading-size: 1.1875rem;
  }
}
