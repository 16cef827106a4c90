/* The panels of controls beside the two phones. */

.demo-page aside {
  display: grid;
  grid-template-columns: 100%;
  align-content: safe center;
  gap: 10px;
  padding: 12px 20px 12px 4px;
  overflow: auto;
}

.panel {
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--card);

  &:is(section) {
    display: grid;
    gap: 9px;
  }
  h2 {
    color: var(--muted);
  }
  summary {
    font-family: Inter-SemiBold, sans-serif;
    cursor: pointer;
  }
  dl {
    font-size: 12.5px;
  }
  dt {
    margin-top: 6px;
    color: var(--muted);
    text-transform: capitalize;
  }
  dd {
    user-select: all;
  }
}

.action {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 38px;
  border-radius: 11px;
  background: var(--accentTint);
  color: var(--accent);
  font-family: Inter-SemiBold, sans-serif;

  + small {
    margin-top: -3px;
    text-align: center;
  }
  &:active {
    opacity: 0.7;
  }
}

.switch-row {
  display: grid;
  grid-template-columns: 1fr 40px 40px;
  align-items: center;
  gap: 10px;

  small {
    text-align: center;
  }
}

[role='switch'] {
  height: 24px;
  padding: 3px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--muted) 35%, transparent);

  &::before {
    content: '';
    display: block;
    width: 18px;
    height: 18px;
    border-radius: 50%;
    background: #fff;
    transition: translate 0.12s;
  }
  &[aria-checked='true'] {
    background: var(--accentFill);

    &::before {
      translate: 16px;
    }
  }
}

.page-link {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 10px;
  color: inherit;
  text-decoration: none;

  &:hover {
    box-shadow: 0 0 0 1.5px var(--accent);
  }
  svg:first-child {
    width: 38px;
    height: 38px;
    padding: 9px;
    border-radius: 11px;
    background: var(--accentTint);
    color: var(--accent);
  }
  small {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.slip {
  position: sticky;
  bottom: 0;
  box-shadow: 0 0 0 1.5px var(--accent);

  > svg {
    justify-self: center;
    border-radius: 8px;
  }
}
