/* A route's departures, side by side in one cell. */

.departures {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6.25rem, 1fr));
  gap: 0.75rem 1.25rem;
  margin: 0.375rem 0;
  padding: 0 1.5rem 0 0;
  list-style: none;
}

@media (width < 80em) {
  .departures {
    grid-template-columns: repeat(auto-fill, minmax(5rem, 1fr));
    padding-right: 0.75rem;
    column-gap: 0.75rem;
  }
}
