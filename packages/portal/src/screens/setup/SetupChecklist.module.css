/* The card of first steps on Today. */

.card {
  --veil: color-mix(in srgb, var(--colour-onFill) 9%, transparent);
  --veil-strong: color-mix(in srgb, var(--colour-onFill) 18%, transparent);

  padding: 1.5rem;
  border-radius: var(--mantine-radius-xl);
  background: linear-gradient(
    135deg,
    var(--colour-featureFrom),
    var(--colour-featureTo)
  );
  color: var(--colour-onFill);
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem;
}

.progress {
  width: 7.5rem;
  background: var(--veil-strong);
}

.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(16rem, 30%), 1fr));
  gap: 0.5rem;
  margin: 1rem 0 0;
  padding: 0;
  list-style: none;
}

.step {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  height: 100%;
  padding: 0.75rem 1rem 0.75rem 0.75rem;
  border-radius: var(--mantine-radius-md);
  background: var(--veil);
  color: inherit;
  text-decoration: none;

  &:hover {
    background: var(--veil-strong);
  }

  &:focus-visible {
    outline: 2px solid currentcolor;
  }

  &[aria-current='step'] {
    background: var(--colour-accentFill);
  }

  &[data-done] {
    opacity: 0.7;
  }
}

.mark {
  display: grid;
  flex: none;
  width: 2rem;
  height: 2rem;
  place-items: center;
  border: 1.5px solid currentcolor;
  border-radius: 50%;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;

  [data-done] > & {
    border: 0;
    background: var(--mantine-color-good-filled);
  }
}

.text {
  display: grid;
  flex: 1;
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;

  & > b {
    font-size: var(--mantine-font-size-md);
    font-weight: 600;
  }
}
