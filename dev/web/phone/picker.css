/* The stand-in date and time pickers. */

.picker {
  width: 308px;
  max-width: calc(100% - 48px);
  padding: 20px;
  border: 0;
  border-radius: 22px;
  outline: none;
  background: var(--card);
  color: var(--text);
  font:
    15px Inter-Medium,
    sans-serif;
  font-variant-numeric: tabular-nums;

  &::backdrop {
    background: #0007;
  }
  small {
    color: var(--muted);
    font-size: 13px;
  }
  h2 {
    margin: 4px 0;
    font:
      30px Inter-Bold,
      sans-serif;
  }
  button {
    height: 44px;
    padding: 0;
    border: 0;
    border-radius: 12px;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:hover:enabled {
      background: var(--inset);
    }
    &:disabled {
      opacity: 0.3;
      cursor: default;
    }
  }
  button[aria-pressed='true']:enabled,
  footer button:last-child:enabled {
    background: var(--accentFill);
    color: var(--onFill);
  }
  .month-heading {
    display: grid;
    grid-template-columns: 1fr 44px 44px;
    align-items: center;
  }
  .choices {
    display: grid;
  }
  .days {
    grid-template-columns: repeat(7, 1fr);
    line-height: 28px;
    text-align: center;
  }
  .clock {
    grid-template-columns: repeat(6, 1fr);

    small {
      grid-column: 1 / -1;
      margin: 10px 0 4px;
    }
  }
  footer {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
    margin-top: 14px;

    button {
      background: var(--inset);
      font-family: Inter-SemiBold, sans-serif;
    }
  }
}
