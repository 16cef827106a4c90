/* The label beside a marker. */

.label {
  max-width: 12rem;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  padding: 0.125rem 0.5rem;
  border-radius: var(--mantine-radius-xl);
  background: var(--colour-card);
  box-shadow: var(--mantine-shadow-sm);
}
