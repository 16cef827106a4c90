/* The side menu's sections and links. */

.menu {
  display: flex;
  flex-direction: column;
  min-height: 100%;
  padding: 0.75rem;
}

.brand {
  padding: 0.625rem 0.625rem 0.25rem;
}

.search {
  margin-top: 0.75rem;
}

.sections {
  flex: 1;
  padding-bottom: 0.5rem;
}

.section {
  padding: 1rem 0.75rem 0.375rem;
  color: var(--colour-muted);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;

  /* On a laptop, the account menu has to stay in view. */
  @media (height < 54em) {
    padding-block: 0.625rem 0.25rem;
  }

  @media (height < 47em) {
    padding-block: 0.25rem;
    font-size: 0;
  }
}

.link {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 2.375rem;
  padding: 0.375rem 0.75rem;
  border-radius: 0.625rem;
  color: var(--colour-muted);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-decoration: none;

  &:hover {
    background: var(--colour-inset);
    color: var(--colour-text);
  }

  &[aria-current='page'] {
    background: var(--colour-accentTint);
    color: var(--colour-accent);
    font-weight: 600;
  }

  @media (height < 54em) {
    min-height: 2rem;
    padding-block: 0.25rem;
  }

  @media (pointer: coarse) {
    min-height: 2.75rem;
  }
}
