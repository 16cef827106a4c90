/* The two lists of the cover dialog, which scroll when they are long. */

.work {
  overflow-wrap: anywhere;
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(10.5rem, 1fr));
  gap: 0.75rem;
  max-height: 9.5rem;
  margin-bottom: 0.5rem;
  padding: 0.25rem;
  overflow-y: auto;
}

.standIns {
  max-height: 12.75rem;
  overflow-y: auto;
  border: 1px solid var(--colour-line);
  border-radius: var(--mantine-radius-md);

  & > * {
    outline-offset: -2px;
  }

  & > [data-checked] {
    background: var(--mantine-color-accent-light);
  }
}
