/* A shift's pill, and the grid cell that is a button around it. */

.pill {
  display: inline-flex;
  max-width: 7.5rem;
  height: 1.5rem;
  align-items: center;
  gap: 0.25rem;
  padding-inline: 0.5rem;
  border: 1px solid transparent;
  border-radius: 0.75rem;
  background: var(--colour-inset);
  font-size: 0.75rem;
  font-weight: 600;
  vertical-align: middle;
  white-space: nowrap;

  & > svg {
    flex: none;
  }
  & > span {
    overflow: hidden;
    text-overflow: ellipsis;
  }
  &[data-look='early'] {
    background: var(--colour-warningTint);
    color: var(--colour-warning);
  }
  &[data-look='late'] {
    background: var(--colour-goodTint);
    color: var(--colour-good);
  }
  &[data-look='night'] {
    background: var(--colour-accentTint);
    color: var(--colour-accent);
  }
  &[data-look='waiting'] {
    border: 1px dashed;
    background: none;
    color: var(--colour-warning);
  }
  &[data-look='lacking'] {
    border: 1px dashed;
    background: none;
    color: var(--colour-bad);
  }
  &[data-look='struck'] {
    background: var(--colour-badTint);
    color: var(--colour-bad);
    text-decoration: line-through;
  }
}

.cell {
  display: flex;
  width: calc(100% + 1rem);
  min-width: 2.75rem;
  min-height: 2.75rem;
  flex-direction: column;
  align-items: flex-start;
  justify-content: center;
  margin: -0.125rem -0.5rem;
  padding-inline: 0.5rem;
  border-radius: 0.5rem;

  &:hover {
    background: var(--colour-page);
  }
}

.cell .reason {
  padding: 0.125rem 0 0 0.25rem;
  line-height: 1.1;
}

/* Seven days have to fit a tablet. */
@media (width < 75em) {
  .cell {
    width: auto;
    padding-inline: 0;

    & .pill {
      max-width: 4.25rem;
      gap: 0.125rem;
      padding-inline: 0.25rem;
    }
  }
}
