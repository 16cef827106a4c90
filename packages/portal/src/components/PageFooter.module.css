/* A page's buttons, which stay in view while it scrolls. */

.footer {
  position: sticky;
  bottom: 0;
  z-index: 3;
  margin-block: -0.75rem;
  padding-block: 0.75rem;
  background: var(--colour-page);
}
