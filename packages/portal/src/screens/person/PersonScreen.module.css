/* The layout of a person's page. */

.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 21rem;
  align-items: start;
  gap: 1rem;
}

@media (width < 80em) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }

  .side {
    order: -1;
  }
}
