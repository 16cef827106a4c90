/* A scrolling list of trips in a dialog. */

.lines {
  display: grid;
  gap: 0.75rem;
  max-height: 18rem;
  margin: 0;
  padding: 1rem;
  overflow-y: auto;
  border-radius: var(--mantine-radius-lg);
  background: var(--colour-page);
  overflow-wrap: anywhere;

  & > li {
    display: grid;
    grid-template-columns: 1fr fit-content(45%);
    align-items: center;
    gap: 1rem;
  }
}
