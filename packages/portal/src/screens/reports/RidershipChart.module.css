/* A scale whose lines run behind a row of stacked bars. */

.chart {
  display: flex;
  height: 11.5rem;
  gap: 0.5rem;
  margin-block: 1.25rem 1.75rem;
  color: var(--colour-muted);
  font-size: 0.75rem;
  print-color-adjust: exact;
}

.scale {
  display: flex;
  flex-direction: column-reverse;
  justify-content: space-between;
  line-height: 0;
  text-align: right;
}

.plot {
  position: relative;
  display: flex;
  min-width: 0;
  flex: 1;
  border-bottom: 1px solid var(--colour-line);
  background: linear-gradient(var(--colour-line) 1px, transparent 0) 0 0 / 100%
    calc(100% / var(--steps));
}

.column {
  position: relative;
  display: flex;
  min-width: 0;
  flex: 1;
  flex-direction: column-reverse;
  align-items: center;

  & > div {
    width: min(80%, 2.5rem);
  }
  &[data-pointed] {
    background: var(--colour-inset);
  }
  &::after {
    position: absolute;
    top: calc(100% + 0.5rem);
    content: attr(data-label);
    pointer-events: none;
    white-space: nowrap;
  }
}

.counts {
  position: absolute;
  top: 0;
  color: var(--mantine-color-text);
  pointer-events: none;
  white-space: nowrap;
}
