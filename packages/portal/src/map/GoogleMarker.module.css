/* The label beside a marker. */

.label {
  padding: 0.125rem 0.5rem;
  border-radius: var(--mantine-radius-xl);
  background: var(--colour-card);
  box-shadow: var(--mantine-shadow-sm);
}
