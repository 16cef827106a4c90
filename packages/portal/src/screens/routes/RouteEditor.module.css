/* Keeps Save, and any refusal, in view over a long list of stops. */
.top {
  position: sticky;
  top: 0;
  z-index: 2;
  margin-top: -1rem;
  padding-block: 1rem;
  background: var(--colour-page);
}

.columns :is(input, button) {
  scroll-margin-top: 10rem;
}

.columns {
  display: grid;
  grid-template-columns: clamp(26rem, 44%, 32rem) 1fr;
  align-items: start;
  gap: 1rem;
}

.map {
  position: sticky;
  top: 7rem;
  display: grid;
  height: calc(100dvh - 9rem);
}

@media (width < 62em) {
  .top {
    position: static;
  }

  .columns {
    grid-template-columns: 1fr;
  }

  .map {
    position: static;
    order: -1;
    height: 22rem;
  }
}
