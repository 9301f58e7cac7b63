/* The upload, the text editor and the verdict form. */

.drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 0.375rem;
  padding: 2.5rem 1.25rem;
  border: 1px dashed var(--control-border);
  border-radius: var(--radius);
  background: var(--background);
  text-align: center;
  overflow-wrap: anywhere;
}
.drop-zone:hover,
.drop-zone:focus-within {
  border-color: var(--note);
}
.drop-zone > .icon {
  color: var(--accent);
  font-size: 2rem;
}
/* Covers the zone, so that the browser handles both a click and a dropped file. */
.drop-zone input {
  position: absolute;
  inset: 0;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
pre {
  font: 0.875rem/1.6 var(--mono);
}
.line-entry {
  display: grid;
  grid-template-columns: 4.5rem minmax(0, 1fr);
  align-items: baseline;
  gap: 0.75rem;
}
.line-entry > :first-child {
  font: 0.875rem var(--mono);
}
del,
ins {
  display: block;
  padding: 0.375rem 0.625rem;
  border-radius: 6px;
  font: 0.875rem/1.5 var(--mono);
  text-decoration: none;
  white-space: pre-wrap;
}
del {
  background: var(--accent-tint);
  text-decoration: line-through #ff7a7f80;
}
ins {
  background: var(--success-tint);
}
summary {
  padding-block: 0.625rem;
  color: var(--text);
  cursor: pointer;
}
.source-text {
  height: max(24rem, 100vh - 24rem);
  padding: 1.25rem;
  font: 1rem/1.7 var(--mono);
  resize: vertical;
  /* Each line takes its own direction, so that markup stays readable in an Arabic file. */
  unicode-bidi: plaintext;
}
.option-actions {
  gap: 0 0.25rem;
}
.translations {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
  gap: 0.75rem 1rem;
}
.translations label {
  color: var(--text-muted);
  font-weight: 400;
}
.code-input {
  font: 1.5rem var(--mono);
  letter-spacing: 0.3em;
  text-align: center;
}

@media (width < 40rem) {
  .line-entry {
    grid-template-columns: minmax(0, 1fr);
    gap: 0.25rem;
  }
  .source-text {
    padding: 0.75rem;
  }
}
