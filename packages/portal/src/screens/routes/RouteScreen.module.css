/* The editor fills the window. Its stops scroll, and Save and the map stay. */

.columns {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / clamp(26rem, 44%, 32rem) 1fr;
  gap: 1rem;
  min-height: 22rem;
  contain: size;
}

.fields {
  position: relative;
  overflow-y: auto;
  border-radius: var(--mantine-radius-lg);
  scroll-padding-block: 3rem;
}

@media (width < 62em), print {
  .columns {
    flex: none;
    grid-template: auto / minmax(0, 1fr);
    contain: none;
  }

  .fields {
    order: 1;
  }
}
