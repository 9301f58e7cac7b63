/* The frame, and the parts that several back-office pages share. */

.top-bar {
  background: var(--chrome);
}
.top-bar > div {
  max-width: 72rem;
  margin-inline: auto;
  padding: 0.625rem 1.25rem;
  column-gap: 2rem;
}
.brand {
  color: var(--text);
  font: 600 1.25rem var(--serif);
  text-decoration: none;
}
.brand .eyebrow {
  margin-inline-start: 0.375rem;
}
.top-bar form {
  margin-inline-start: auto;
}
.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
}
.tabs a {
  display: inline-flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 44px;
  padding-inline: 1rem;
  border-radius: 22px;
  color: var(--text-body);
  text-decoration: none;
}
.tabs a:hover {
  background: #ffffff12;
}
.tabs a[aria-current] {
  background: var(--accent-fill);
  color: #fff;
  font-weight: 600;
}
.back-link {
  justify-self: start;
  margin-inline-start: -0.625rem;
}
.panel {
  max-width: 26rem;
  margin: 12vh auto 0;
}

.banner {
  display: flex;
  gap: 0.75rem;
  padding: 0.875rem 1rem;
  border-radius: 10px;
  background: var(--note-tint);
  color: var(--text);
}
.banner > .icon {
  margin-top: 0.125rem;
  color: var(--note);
}
.banner.success {
  background: var(--success-tint);
}
.banner.success > .icon {
  color: var(--success);
}
.banner.error {
  background: var(--accent-tint);
}
.banner.error > .icon {
  color: var(--accent);
}
.banner a {
  margin-inline-end: 0.375rem;
}
main > .banner {
  margin-bottom: 1.5rem;
}
.badge {
  padding: 0.125rem 0.5rem;
  border-radius: 6px;
  background: var(--border);
  color: var(--text);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.badge.released,
.badge.removed {
  background: var(--accent-fill);
  color: #fff;
}
.badge.scheduled,
.badge.changed {
  background: var(--note);
  color: var(--background);
}
.present {
  color: var(--success);
}
.missing {
  color: var(--note);
}
.divided {
  padding: 0;
  list-style: none;
}
.divided > * {
  padding-block: 0.75rem;
}
.divided > * + * {
  border-top: 1px solid var(--border);
}
.divided > :last-child {
  padding-bottom: 0;
}
.empty {
  padding: 1.25rem;
  border: 1px dashed #48413f;
  border-radius: var(--radius);
  color: var(--text-muted);
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 22rem;
  align-items: start;
  gap: 1.25rem;
}
.action-bar {
  position: sticky;
  bottom: 0;
  padding-block: 1rem;
  border-top: 1px solid var(--border);
  background: var(--background);
  /* Covers the outline of a focused field that scrolls behind the bar. */
  box-shadow: 0 2px 0 2px var(--background);
}
html {
  scroll-padding-bottom: 6rem;
}
dialog {
  width: min(28rem, 100% - 2.5rem);
  margin: auto;
  padding: 1.5rem;
  border: 0;
  border-radius: 20px;
  background: var(--chrome);
  color: inherit;
}
dialog::backdrop {
  background: #000b;
}
progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  appearance: none;
  background: var(--border);
}
::-webkit-progress-bar {
  background: none;
}
::-webkit-progress-value {
  background: var(--accent);
}
::-moz-progress-bar {
  background: var(--accent);
}

@media (width < 56rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .top-bar nav {
    order: 1;
    width: 100%;
  }
  .top-bar > div {
    gap: 0.25rem;
  }
  .top-bar .muted,
  .top-bar .eyebrow {
    display: none;
  }
}
@media (width < 40rem) {
  .action-bar {
    gap: 0.5rem;
    padding-block: 0.75rem;
  }
  .action-bar .button:not(.quiet) {
    padding-inline: 0.75rem;
  }
  .action-bar .icon {
    display: none;
  }
}

main:focus {
  outline: none;
}
.button.primary[aria-busy] {
  opacity: 0.6;
  pointer-events: none;
}
