/* An import's notices and rows. */

.notices:empty {
  display: none;
}

.invalid {
  margin-inline: -0.375rem;
  padding: 0.1875rem 0.375rem;
  border-radius: var(--mantine-radius-xs);
  background: var(--colour-badTint);
  color: var(--colour-bad);
  font-weight: 500;
  box-decoration-break: clone;
}

.cell {
  max-width: 8.75rem;
  font-variant-numeric: normal;
  overflow-wrap: break-word;

  &:is([data-field='date'], [data-field='direction']) {
    width: max-content;
    max-width: 7rem;
  }

  /* The manager's email wraps before the person's own does. */
  &[data-field='manager'] {
    min-width: 4rem;
    overflow-wrap: anywhere;
  }
}

.result {
  min-width: 9.5rem;
  white-space: pre-line;
}

/* The result column stays in view while a wide sheet scrolls. */
table:has(.result) tr > :last-child {
  position: sticky;
  right: 0;
  background: var(--colour-card);
}

@media (width >= 80em) {
  .cell:is([data-field='email'], [data-field='manager']) {
    max-width: 18rem;
  }
}

@media (width < 80em) {
  .cell {
    font-size: var(--mantine-font-size-xs);
  }
}
