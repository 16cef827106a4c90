/* A rider's week. It is paper, so it keeps its colours in the dark theme, and
   it loses nothing in black and white. */

.sheet {
  padding: 1.5em;
  border: 1px solid #e2e5ea;
  border-radius: 0.5rem;
  background: #fff;
  color: #0e1116;
  font-size: 0.75rem;
  line-height: 1.3;
  overflow-wrap: anywhere;

  & header {
    display: grid;
    grid-template-columns: 1fr auto 3em;
    align-items: center;
    gap: 1em;
    margin-bottom: 1em;

    & small {
      text-align: right;
    }
  }

  & img {
    width: 100%;
  }

  & strong {
    display: block;
    font-size: 2em;
    line-height: 1.2;
    letter-spacing: -0.015em;
  }

  & small {
    display: block;
    color: #454c57;
    font-size: 0.88em;
  }

  & table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }

  & :is(th, td) {
    padding: 0.6em 0.8em 0.6em 0;
    border-bottom: 1px solid #9ca4b1;
    text-align: left;
    vertical-align: baseline;
  }

  & thead th {
    border-bottom: 2px solid;
    font-size: 0.88em;
    letter-spacing: 0.05em;
    text-transform: uppercase;

    &:first-child {
      width: 18%;
    }
  }

  & tbody th {
    font-size: 1.1em;
  }

  & :is(tr, footer) {
    break-inside: avoid;
  }

  & footer {
    display: grid;
    gap: 0.3em;
    margin-top: 1.2em;
  }
}

.pickup {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 0.5em;

  & time {
    font-size: 1.7em;
    font-variant-numeric: tabular-nums;
    font-weight: 700;
  }

  /* A night shift's bus home leaves on the next day. */
  & mark {
    padding: 0 0.35em;
    border: 1px solid;
    border-radius: 0.3em;
    background: none;
    color: inherit;
    font-weight: 600;
  }
}

.gap {
  color: #5d6572;
}

@page week {
  margin: 14mm;
}

/* A full week fits on A4 and on US Letter. */
@media print {
  .sheet {
    padding: 0;
    border: 0;
    font-size: 10.5pt;
    page: week;
  }
}
