/* The frame around every page. */

.shell {
  display: flex;
  min-height: 100dvh;
}

.side {
  position: sticky;
  top: 0;
  flex: none;
  width: 14rem;
  height: 100dvh;
  overflow-y: auto;
  border-right: 1px solid var(--colour-line);
  background: var(--colour-card);
}

.top {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-app);
  display: none;
  align-items: center;
  gap: 0.25rem;
  padding: 0.5rem;
  border-bottom: 1px solid var(--colour-line);
  background: var(--colour-card);
}

.search {
  flex: 0 1 16rem;
  min-width: 9rem;
  margin-left: auto;
}

.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 1rem;
  min-width: 0;
  padding: 1.5rem 1.75rem;
  outline: none;
}

.skip {
  position: fixed;
  top: 0.5rem;
  left: 0.5rem;
  z-index: var(--mantine-z-index-max);
  padding: 0.75rem 1rem;
  border-radius: var(--mantine-radius-md);
  background: var(--colour-accentFill);
  color: var(--colour-onFill);
  font-weight: 600;

  &:not(:focus) {
    translate: 0 -200%;
  }
}

@media (width < 62em) {
  .shell {
    flex-direction: column;
  }

  .side {
    display: none;
  }

  .top {
    display: flex;
  }
}

@media (width < 75em) {
  .page {
    padding: 1.25rem;
  }
}

@media print {
  .page {
    padding: 0 0.5rem;
  }
}
