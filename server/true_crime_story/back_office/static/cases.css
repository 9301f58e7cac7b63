/* The calendar and a case's page. */

.week {
  display: grid;
  grid-template-columns: 9.5rem minmax(0, 1fr);
  align-items: center;
  gap: 0.5rem 1rem;
}
.week-date {
  display: grid;
}
.week-date strong {
  color: var(--text);
  font: 600 1.25rem/1.4 var(--serif);
}
.case-card {
  position: relative;
  display: grid;
  grid-template-columns: 4.5rem minmax(0, 1fr) 27rem;
  align-items: center;
  gap: 1rem;
  padding: 0.75rem;
  transition: border-color 150ms;
}
.case-card:hover {
  border-color: var(--control-border);
}
.case-card h3 a {
  color: inherit;
  text-decoration: none;
}
.case-card h3 a::after {
  position: absolute;
  inset: 0;
  content: '';
}
.cover {
  border-radius: 10px;
  aspect-ratio: 4 / 5;
  background: var(--background);
  object-fit: cover;
}
.coverage {
  display: grid;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: 0.375rem;
  align-self: stretch;
  font-size: 0.75rem;
  line-height: 1.35;
}
.coverage > div {
  padding: 0.5rem;
  border-radius: 8px;
  background: var(--background);
}
.coverage dt {
  margin-bottom: 0.125rem;
  color: var(--text);
  font-weight: 600;
}
.case-header {
  display: grid;
  grid-template-columns: 9rem minmax(0, 1fr);
  align-items: center;
  gap: 1.5rem;
}
.table-scroll {
  position: relative;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
  white-space: nowrap;
}
th,
td {
  height: 2.875rem;
  padding-inline-end: 1rem;
  font-weight: 400;
  text-align: start;
}
thead th {
  height: 2rem;
  color: var(--text-muted);
  font-size: 0.8125rem;
}
tbody tr {
  border-top: 1px solid var(--border);
}
.statistics {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem 2.5rem;
}
.statistics dt {
  color: var(--text-muted);
  font-size: 0.875rem;
}
.statistics dd {
  color: var(--text);
  font: 1.75rem/1.3 var(--mono);
}

@media (width < 64rem) {
  .case-card {
    grid-template-columns: 4.5rem minmax(0, 1fr);
  }
  .coverage {
    grid-column: 1 / -1;
    grid-template-columns: repeat(auto-fit, minmax(5rem, 1fr));
  }
}
@media (width < 40rem) {
  .week,
  .case-header {
    grid-template-columns: minmax(0, 1fr);
  }
  .case-header .cover {
    width: 7rem;
  }
  table {
    font-size: 0.8125rem;
  }
  th,
  td {
    padding: 0.375rem 0.125rem;
  }
  thead th {
    vertical-align: bottom;
    white-space: normal;
  }
  td,
  thead th + th {
    text-align: center;
  }
  td .icon {
    display: block;
    margin-inline: auto;
  }
}
