/* A dialog's frame. Class names that match Mantine's parts style those parts. */

.content {
  border: 1px solid var(--colour-line);
  scroll-padding-block: 6.5rem;
}

.header {
  align-items: flex-start;
  padding: 1rem 0.75rem 0.75rem 1.5rem;
}

.title {
  min-width: 0;
  padding-top: 0.625rem;
  font-size: 1.1875rem;
  font-weight: 700;
  line-height: 1.3;
}

/* Stays in view under a form that is taller than the window. */
.footer {
  position: sticky;
  bottom: 0;
  z-index: 3;
  margin: -0.25rem -1.5rem -1.5rem;
  padding: 0.75rem 1.5rem 1.25rem;
  background: var(--colour-card);
}
