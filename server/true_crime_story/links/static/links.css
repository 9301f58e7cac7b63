/* The public pages: a shared case, account deletion, terms and privacy. */

body {
  min-height: 100vh;
  background: linear-gradient(var(--chrome), var(--background) 32rem) no-repeat var(--background);
}
main,
.masthead {
  max-width: 64rem;
  margin-inline: auto;
  padding: 1rem 1.25rem 1.5rem;
}
.masthead {
  padding-block: 0.75rem 0;
}
.masthead a {
  display: inline-block;
  color: var(--text);
  font: 600 1.125rem/44px var(--serif);
  text-decoration: none;
}
a[href^='mailto:'] {
  display: inline-block;
}
.note {
  padding: 0.75rem 1rem;
  border-inline-start: 2px solid var(--note);
  background: var(--note-tint);
}
.actions .button,
form .button {
  min-height: 52px;
}
.actions .button {
  flex: 1 1 auto;
}
.actions .primary {
  flex-basis: 100%;
}
.panel {
  max-width: 30rem;
  margin: 6vh auto;
}

.case {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1.75rem;
}
.cover {
  width: min(56%, 16rem);
  margin-inline: auto;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--background);
  box-shadow: 0 1.5rem 3rem #0008;
}
.case h1 {
  font-size: clamp(1.875rem, 5vw, 3rem);
  line-height: 1.15;
}
.summary {
  font: 1.125rem/1.65 var(--serif);
}
.case h1:is(:lang(ar), :lang(ja)) {
  line-height: 1.45;
}
.summary:is(:lang(ar), :lang(ja)) {
  line-height: 1.9;
}
.contents-heading {
  margin-top: 1rem;
}
.chapters {
  padding: 0;
  font-family: var(--serif);
  list-style: none;
}
.chapters li {
  display: flex;
  align-items: baseline;
  gap: 1rem;
  padding-block: 0.625rem;
  border-top: 1px solid var(--border);
  counter-increment: chapter;
}
.chapters li::before {
  color: var(--text-muted);
  font: 0.875rem var(--mono);
  content: counter(chapter, decimal-leading-zero);
}
@media (min-width: 48rem) {
  .case {
    grid-template-columns: 2fr 3fr;
    gap: 4rem;
    margin-top: 2rem;
  }
  .cover {
    width: 100%;
  }
}

.legal {
  line-height: 1.65;
}
.legal h2 {
  margin-top: 1rem;
}
.legal ul {
  display: grid;
  gap: 0.5rem;
  padding-inline-start: 1.25rem;
}
.legal strong {
  color: var(--text);
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 2rem;
  margin-top: 3.5rem;
  padding-top: 0.75rem;
  border-top: 1px solid var(--border);
}
.site-footer .row {
  gap: 0 1rem;
}
.site-footer a {
  min-width: 44px;
  color: var(--text-muted);
  line-height: 44px;
  text-align: center;
  text-decoration: none;
}
.site-footer a:hover,
.site-footer [aria-current] {
  color: var(--text);
  text-decoration: underline;
}
