.content {
  overflow-wrap: break-word;
}

.header {
  padding: 1rem 0.75rem 0.5rem 1.5rem;
}

.title {
  min-width: 0;
  font-size: 1.1875rem;
  font-weight: 700;
  line-height: 1.3;
}
