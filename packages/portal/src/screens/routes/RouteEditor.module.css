.columns {
  display: grid;
  grid-template-columns: clamp(26rem, 44%, 32rem) 1fr;
  align-items: start;
  gap: 1rem;
}

.map {
  position: sticky;
  top: 1rem;
  display: grid;
  height: calc(100dvh - 9rem);
}

@media (width < 62em) {
  .columns {
    grid-template-columns: 1fr;
  }

  .map {
    position: static;
    order: -1;
    height: 22rem;
  }
}
