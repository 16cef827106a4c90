/* Named facts in two columns. */

.details {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 0.75rem 1rem;
  margin: 0;

  &[data-one-column] {
    grid-template-columns: minmax(0, 1fr);
  }

  & dt {
    color: var(--colour-muted);
    font-size: var(--mantine-font-size-xs);
  }

  & dd {
    margin: 0;
    font-weight: 600;
  }
}
