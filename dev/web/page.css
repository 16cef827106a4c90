/* What the demo page and the mail inbox have in common. */

@import './fonts.css';

* {
  box-sizing: border-box;
  margin: 0;
}

.page {
  height: 100dvh;
  overflow: auto;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
b {
  font-family: Inter-SemiBold, sans-serif;
}

small {
  color: var(--muted);
  font-size: 12.5px;
}

button,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.options {
  display: flex;
  padding: 3px;
  border-radius: 11px;
  background: var(--inset);

  button {
    flex: auto;
    height: 30px;
    padding: 0 6px;
    border-radius: 8px;
    color: var(--muted);
    font:
      13px Inter-Medium,
      sans-serif;
    white-space: nowrap;
  }
  [aria-pressed='true'] {
    background: var(--card);
    box-shadow: 0 1px 3px #0002;
    color: var(--text);
  }
}
