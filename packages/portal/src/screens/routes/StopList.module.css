/* The route editor's numbered stops. */

.list {
  margin: 0.75rem 0 0.25rem;
  padding: 0;
  list-style: none;
}

.stop {
  position: relative;
  padding-bottom: 0.5rem;

  /* The line down to the next stop. */
  &:not(:last-child)::before {
    position: absolute;
    top: 1.375rem;
    bottom: -1.375rem;
    left: 0.8125rem;
    width: 2px;
    background: var(--colour-accentFill);
    content: '';
  }
}

.heading {
  display: flex;
  align-items: start;
}

.summary {
  display: flex;
  flex: 1;
  align-items: start;
  gap: 0.75rem;
  min-width: 0;
  padding: 0.5rem 0.25rem 0.5rem 0;
  border-radius: var(--mantine-radius-sm);

  &:enabled:hover {
    color: var(--colour-accent);
  }

  &:disabled {
    cursor: default;
  }
}

.number {
  position: relative;
  display: grid;
  flex: none;
  width: 1.75rem;
  height: 1.75rem;
  place-items: center;
  border: 2px solid var(--colour-accentFill);
  border-radius: 50%;
  background: var(--colour-card);
  color: var(--colour-accent);
  font-size: 0.75rem;
  font-weight: 700;

  [aria-expanded='true'] > & {
    background: var(--colour-accentFill);
    color: var(--colour-onFill);
  }
}

.text {
  display: grid;
  flex: 1;
  padding-top: 0.25rem;
  overflow-wrap: anywhere;
}

.details {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  height: 1.75rem;
}

.fields {
  display: grid;
  grid-template-columns: 1fr 7.5rem;
  gap: 0.75rem;
  margin-left: 2.5rem;
  padding: 0.75rem;
  border-radius: var(--mantine-radius-lg);
  background: var(--colour-page);

  & > :nth-child(n + 3) {
    grid-column: span 2;
  }
}
