/* The app's colors, type and controls, for every page that the server renders. */

:root {
  color-scheme: dark;
  --background: #121212;
  --surface: #1d1b1b;
  --chrome: #27171d;
  --border: #2f2b2b;
  --control-border: #746c68;
  --text: #f4efe7;
  --text-body: #d8d1c5;
  --text-muted: #a8a099;
  --accent: #ff7a7f;
  --accent-fill: #c62839;
  --accent-tint: #c6283924;
  --note: #ebb85a;
  --note-tint: #ebb85a17;
  --success: #8fcf9f;
  --success-tint: #8fcf9f17;
  --serif: Literata, 'Noto Naskh Arabic', serif;
  --sans: 'IBM Plex Sans', 'Noto Naskh Arabic', system-ui, sans-serif;
  --mono: 'PT Mono', 'Noto Naskh Arabic', ui-monospace, monospace;
  --radius: 14px;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--background);
  color: var(--text-body);
  font: 1rem/1.5 var(--sans);
  overflow-wrap: break-word;
}
main {
  max-width: 72rem;
  margin-inline: auto;
  padding: 2rem 1.25rem 5rem;
}
h1,
h2,
h3 {
  color: var(--text);
  font: 600 1.125rem/1.3 var(--serif);
}
h1 {
  font-size: clamp(1.5rem, 7vw, 2.375rem);
}
h2 {
  font-size: 1.375rem;
}
strong {
  font-weight: 600;
}
a {
  color: var(--accent);
  text-underline-offset: 0.2em;
}
img {
  display: block;
  max-width: 100%;
  height: auto;
}
code {
  color: var(--text);
  font-family: var(--mono);
  font-size: 0.9375rem;
  font-weight: 400;
  overflow-wrap: anywhere;
}
::selection {
  background: #ebb85a4d;
}
:focus-visible {
  outline: 2px solid var(--note);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
  vertical-align: -0.25em;
}
.eyebrow {
  color: var(--accent);
  font: 0.8125rem/1.5 var(--mono);
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.eyebrow:lang(ar),
.eyebrow:lang(ja) {
  letter-spacing: 0;
}
.muted {
  color: var(--text-muted);
}
.small {
  font-size: 0.875rem;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 1rem;
}
.stack.tight {
  gap: 0.375rem;
}
.stack.loose {
  gap: 2rem;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem;
}
.row.spread {
  justify-content: space-between;
}
.card {
  padding: 1.25rem;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
}
.narrow {
  width: 100%;
  max-width: 46rem;
  margin-inline: auto;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-width: 44px;
  min-height: 44px;
  padding: 0.5rem 1.125rem;
  border: 1px solid #48413f;
  border-radius: 12px;
  background: none;
  color: var(--text);
  font: 600 0.9375rem/1.3 var(--sans);
  text-decoration: none;
  cursor: pointer;
  transition: background-color 150ms;
}
.button:hover {
  background: #ffffff12;
}
.button:active {
  opacity: 0.75;
}
.button.primary {
  border-color: transparent;
  background: var(--accent-fill);
  color: #fff;
}
.button.primary:hover {
  background: #ae2231;
}
.button.quiet {
  padding-inline: 0.625rem;
  border-color: transparent;
  color: var(--text-body);
  font-weight: 400;
}
.button:disabled {
  opacity: 0.35;
  cursor: not-allowed;
}

.field {
  display: grid;
  align-content: start;
  gap: 0.375rem;
}
.field > label {
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 600;
}
input,
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: 44px;
  padding: 0.5rem 0.75rem;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  background: var(--background);
  color: var(--text);
  font: inherit;
}
select {
  padding-inline-end: 2.5rem;
  appearance: none;
  background: var(--background) url(chevron-down.svg) right 0.75rem center / 1.125rem no-repeat;
}
:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
[aria-invalid='true'] {
  border-color: var(--accent);
  outline-color: var(--accent);
}
.field-error {
  color: var(--accent);
  font-size: 0.875rem;
}
