.cell {
  min-width: 6rem;
  font-variant-numeric: normal;
  overflow-wrap: anywhere;
}

.name {
  color: var(--colour-text);
  font-weight: 600;
  line-height: 1.35;
  text-align: inherit;
}
