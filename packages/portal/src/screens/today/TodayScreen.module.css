/* Today's attention list and trip board. */

.attention {
  display: flex;
  flex-direction: column;
  gap: 1px;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);

  & > * {
    border-radius: 0;
    outline-offset: -2px;
  }
}

.columns {
  display: grid;
  flex: 1;
  grid-template: minmax(22rem, 1fr) / minmax(0, 11fr) minmax(0, 9fr);
  gap: 1rem;
}

/* It scrolls by itself, so the map stays in view beside a long list. */
.board {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  contain: size;
}

.rows {
  flex: 1;
  padding: 0.25rem 1rem 0;
  overflow-y: auto;
}

.swatch {
  display: inline-block;
  margin-right: 0.375rem;
}

.footer {
  display: flex;
  justify-content: space-between;
  padding: 0.75rem 1rem;
  border-top: 1px solid var(--colour-line);
}

@media (width < 75em) {
  .columns {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
}

@media (width < 50em) {
  .columns {
    grid-template: 28rem 22rem / minmax(0, 1fr);
  }
}
