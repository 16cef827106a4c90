/* A cell with a name above its detail. */

.cell {
  min-width: 4.75rem;
  font-variant-numeric: normal;
  line-height: 1.35;
  overflow-wrap: anywhere;
}

.name {
  color: var(--colour-text);
  font-size: inherit;
  font-weight: 600;
  line-height: inherit;
  text-align: inherit;

  [data-plain='true'] > & {
    font-weight: 400;
  }
}
