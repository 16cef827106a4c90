/* An import's questions, rows and grid. */

.notices:empty {
  display: none;
}

.question {
  display: flex;
  min-height: 2.75rem;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.625rem;
  padding-block: 0.25rem;
  overflow-wrap: anywhere;

  & + & {
    border-top: 1px solid var(--colour-line);
  }
}

.answers {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  border-radius: var(--mantine-radius-md);
  background: var(--colour-inset);

  & > button {
    min-width: 4.25rem;
    min-height: 2.75rem;
    padding-inline: 0.75rem;
    border: 3px solid transparent;
    border-radius: inherit;
    background-clip: padding-box;
    font-size: var(--mantine-font-size-sm);
    font-weight: 600;
    text-align: center;

    &:is(:enabled:hover, [aria-pressed='true']) {
      background-color: var(--colour-card);
      color: var(--colour-accent);
    }
    &:disabled {
      cursor: progress;
      opacity: 0.6;
    }
  }
}

.day {
  display: flex;
  width: 100%;
  height: 2.75rem;
  align-items: center;
  gap: 0 0.25rem;
  margin-block: -0.25rem;
  padding: 0;
  border: 0;
  border-radius: 0.5rem;
  background: none;
  color: inherit;
  cursor: pointer;
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;

  &:hover {
    background: var(--colour-page);
  }
  & > small {
    color: var(--colour-muted);
    font-size: inherit;
  }
  & > mark {
    max-width: 6rem;
    margin: 0;
    overflow: hidden;
    text-overflow: ellipsis;
  }

  &[data-compact] {
    flex-direction: column;
    justify-content: center;

    & > * {
      min-width: 1.375rem;
      justify-content: center;
      padding-inline: 1px;
      border-radius: 0.375rem;
      font-size: 0.6875rem;
    }
    & svg {
      display: none;
    }
  }
}

.kept {
  padding: 0.125rem 0.5rem;
  border: 1px dashed var(--colour-muted);
  border-radius: 0.75rem;
}

/* The names stay in view while a month scrolls. */
table:has(.day[data-compact]) tr > * {
  &:first-child {
    position: sticky;
    left: 0;
    min-width: 10rem;
    background: var(--colour-card);
  }
  &:not(:first-child) {
    padding-inline: 1px;
    font-size: 0.6875rem;
    line-height: 1.2;
    text-align: center;
    white-space: normal;
    /* One word to a line. */
    word-spacing: 100vw;
  }
}

.invalid {
  margin-inline: -0.375rem;
  padding: 0.1875rem 0.375rem;
  border-radius: var(--mantine-radius-xs);
  background: var(--colour-badTint);
  color: var(--colour-bad);
  font-weight: 500;
  box-decoration-break: clone;
}

.cell {
  max-width: 8.75rem;
  font-variant-numeric: normal;
  overflow-wrap: break-word;

  & > small + mark {
    margin-left: 0;
  }

  &:has(> small) {
    font-size: var(--mantine-font-size-xs);
  }

  & > small {
    color: var(--colour-muted);
    font-size: inherit;
  }

  &:is([data-field='date'], [data-field='direction']) {
    width: max-content;
    max-width: 7rem;
  }

  /* The manager's email wraps before the person's own does. */
  &[data-field='manager'] {
    min-width: 4rem;
    overflow-wrap: anywhere;
  }
}

.shared > .cell {
  width: auto;
  min-width: 7.5rem;
  overflow-wrap: anywhere;
}

.result {
  min-width: 9.5rem;
  white-space: pre-line;
}

/* A person's result lists each old and new value. */
@media (width >= 62em) {
  .result[data-kind='people'] {
    min-width: 15rem;
  }
}

/* The result column stays in view while a wide sheet scrolls. */
table:has(.result) tr > :last-child {
  position: sticky;
  right: 0;
  background: var(--colour-card);
  box-shadow: inset 1px 0 var(--colour-line);
}

@media (width >= 80em) {
  .cell:is([data-field='email'], [data-field='manager']) {
    max-width: 18rem;
  }
}

@media (width < 80em) {
  .cell {
    font-size: var(--mantine-font-size-xs);
  }
}
