/* A case's content, set as the app sets it. */

.preview {
  display: grid;
  grid-template-columns: 16rem minmax(0, 40rem);
  align-items: start;
  gap: 1.5rem 5rem;
}
.contents {
  position: sticky;
  top: 1.25rem;
  padding: 0.5rem;
}
.contents a {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 44px;
  padding: 0.375rem 0.75rem;
  border-radius: 10px;
  color: var(--text-body);
  text-decoration: none;
}
.contents a > :first-child {
  flex: none;
  width: 1.25rem;
  color: var(--text-muted);
  font-family: var(--mono);
}
.contents a:hover,
.contents a[aria-current] {
  background: #ffffff12;
  color: var(--text);
}
.contents a[aria-current] > :first-child {
  color: var(--accent);
}
.story {
  font: 1.125rem/1.67 var(--serif);
}
.story:lang(ar),
.story:lang(ja) {
  line-height: 1.9;
}
.story header,
.story figure,
.story hr {
  text-align: center;
}
.story header {
  margin-bottom: 0.75rem;
}
.story img {
  margin-inline: auto;
}
.story .cover {
  width: 22rem;
}
.story figcaption {
  margin-top: 0.5rem;
  color: var(--text-muted);
  font-size: 0.9375rem;
  font-style: italic;
}
.story figcaption:lang(ar),
.story figcaption:lang(ja) {
  font-style: normal;
}
.story .small {
  font: normal 0.875rem/1.5 var(--sans);
}
.story blockquote {
  padding-inline-start: 1rem;
  border-inline-start: 2px solid var(--control-border);
}
.story hr {
  width: 4rem;
  margin: 1rem auto;
  border: 0;
  border-top: 1px solid var(--control-border);
}
.file-note {
  padding: 1rem 1.125rem;
  border-inline-start: 2px solid var(--note);
  border-radius: 4px 10px 10px 4px;
  background: var(--note-tint);
  font: 1rem/1.6 var(--mono);
}
.file-note .eyebrow {
  color: var(--note);
}
audio {
  width: 100%;
}

@media (width < 56rem) {
  .preview {
    grid-template-columns: minmax(0, 1fr);
  }
  .contents {
    position: static;
  }
}
