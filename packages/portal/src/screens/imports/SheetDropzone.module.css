/* The area that a sheet is dropped on. */

.zone {
  display: grid;
  min-height: 12rem;
  place-items: center;
  padding: 1rem;
  border: 1.5px dashed color-mix(in srgb, var(--colour-muted) 45%, transparent);
  border-radius: var(--mantine-radius-md);
  background: var(--colour-page);
  color: var(--colour-text);
  text-align: center;

  &:is([data-idle]:hover, [data-accept]) {
    border-color: var(--colour-accent);
    background: color-mix(in srgb, var(--colour-accentTint) 50%, transparent);
  }
}

.track {
  background: color-mix(in srgb, var(--colour-muted) 25%, transparent);
}
