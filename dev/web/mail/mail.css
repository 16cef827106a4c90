/* The mail inbox page. */

.inbox {
  display: grid;
  grid-template: 100% / minmax(200px, 380px) minmax(50%, 1fr);
  overflow-wrap: anywhere;

  nav {
    padding: 12px;
    overflow: auto;
    border-right: 1px solid var(--line);
    background: var(--card);

    button {
      display: grid;
      gap: 2px;
      width: 100%;
      padding: 12px;
      border-radius: 12px;
      text-align: left;
    }
    [aria-current='true'] {
      background: var(--accentTint);
    }
  }
  h1 {
    display: flex;
    align-items: center;
    gap: 10px;
    padding: 10px 12px 20px;
    font-size: 20px;

    img {
      width: 32px;
    }
  }
  article {
    display: grid;
    grid-template-rows: auto 1fr;
    gap: 16px;
    padding: 24px;
  }
  header {
    display: flex;
    align-items: start;
    justify-content: space-between;
    gap: 16px;
  }
  iframe,
  pre {
    width: 100%;
    height: 100%;
    border: 1px solid var(--line);
    border-radius: 16px;
    background: var(--card);
  }
  pre {
    padding: 24px;
    overflow: auto;
    font: inherit;
    white-space: pre-wrap;
  }
  section {
    display: grid;
    place-content: center;
    justify-items: center;
    gap: 8px;
    padding: 24px;
  }
}
