/* The layout of a trip's page. */

.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 22.5rem;
  gap: 1rem;
}

.side {
  display: grid;
  align-content: start;
  gap: 1rem;
}

.stops {
  font-variant-numeric: tabular-nums;

  & th {
    padding: 0 0 0.25rem;
    color: var(--colour-muted);
    font-size: 0.75rem;
    font-weight: 600;
  }

  & :is(th, td):not(:first-child) {
    padding-inline: 0.5rem 0;
    text-align: right;
    white-space: nowrap;
  }

  /* The route's line runs down the first column, with a ring at each stop. */
  & td:first-child {
    position: relative;
    padding-inline: 1.5rem 0;
    overflow-wrap: anywhere;

    &::before,
    &::after {
      position: absolute;
      content: '';
    }

    &::before {
      inset: 0 auto 0 0.3125rem;
      border-left: 0.125rem solid var(--colour-line);
    }

    &::after {
      inset: calc(50% - 0.375rem) auto auto 0;
      width: 0.75rem;
      height: 0.75rem;
      border: 0.125rem solid var(--colour-accent);
      border-radius: 50%;
      background: var(--colour-card);
    }
  }

  & tr:first-child td:first-child::before {
    top: 50%;
  }

  & tr:last-child td:first-child::before {
    bottom: 50%;
  }

  & tr[data-reached] td:first-child::after {
    background: var(--colour-accent);
  }
}

@media print, (width < 80em) {
  .layout {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .side {
    display: contents;
  }

  /* The passengers, then the map, go below the details and stops. */
  .layout > :first-child,
  .map {
    grid-column: 1 / -1;
    order: 1;
  }
}

@media screen and (width < 42em) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }
}

/* Black on white, also from the dark theme. */
@media print {
  :root:has(.layout) {
    color-scheme: light;

    & * {
      background: none !important;
      color: CanvasText !important;
    }
  }

  .layout :is(section, :global(.mantine-Badge-root)) {
    padding-inline: 0 !important;
  }

  .layout {
    column-gap: 3rem;
  }

  .stops td:first-child::after {
    background: Canvas !important;
  }
}
