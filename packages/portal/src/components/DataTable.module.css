/* A table that scrolls, with tick boxes and sortable headings. */

.scroller {
  position: relative;
  margin-inline: -0.5rem;
  overflow-x: auto;

  /* The last list stays while the next one loads, and fades if that takes long. */
  [aria-busy='true'] > & {
    opacity: 0.5;
    transition: opacity 150ms 400ms;
  }
}

.table {
  --table-border-color: var(--colour-line);

  font-size: var(--mantine-font-size-md);
  font-variant-numeric: tabular-nums;

  & th {
    height: 2.75rem;
    padding-block: 0;
    color: var(--colour-muted);
    font-size: 0.75rem;
    font-weight: 600;
    white-space: nowrap;
  }

  & th[aria-sort] {
    color: var(--colour-text);
  }

  & td {
    height: 3.5rem;
    padding-block: 0.5rem;
  }

  & tr[data-clickable]:hover {
    background: color-mix(in srgb, var(--colour-inset) 45%, transparent);
    cursor: pointer;
  }

  & tr[data-selected][data-selected] {
    background: color-mix(in srgb, var(--colour-accentTint) 55%, transparent);
  }

  & .checkbox {
    width: 2.75rem;
    padding: 0;
  }
}

@media (width < 75em) {
  .table {
    font-size: var(--mantine-font-size-sm);
  }
}

.checkbox > label {
  display: grid;
  width: 2.75rem;
  height: 2.75rem;
  place-items: center;
  cursor: pointer;
}

.sorter {
  display: inline-flex;
  height: 2.75rem;
  align-items: center;
  gap: 0.25rem;
  font: inherit;
  outline-offset: -2px;

  &:hover {
    color: var(--colour-text);
  }
}
