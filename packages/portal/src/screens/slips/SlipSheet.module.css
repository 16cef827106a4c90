/* A slip is paper, so it keeps its colours in the dark theme. */
.slip {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr) auto;
  gap: 2mm 3mm;
  padding: 4.5mm 5mm;
  border: 1px dashed #9ca4b1;
  border-radius: 3mm;
  background: #fff;
  color: #0e1116;
  font-size: 8pt;
  line-height: 1.3;
  overflow-wrap: anywhere;
  break-inside: avoid;

  & header {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    gap: 2.5mm;
  }

  & img {
    width: 9mm;
  }

  & strong {
    display: -webkit-box;
    overflow: hidden;
    font-size: 12pt;
    line-height: 1.15;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  & :is(dt, small) {
    color: #5d6572;
    font-size: 7.5pt;
  }

  & dl {
    align-self: center;
    margin: 0;
  }

  & dd {
    margin: 0 0 1.5mm;
    font-size: 9.5pt;
    font-weight: 600;
  }

  & svg {
    align-self: center;
    width: 29mm;
    height: 29mm;
  }

  & footer {
    grid-column: 1 / -1;
    padding-top: 2mm;
    border-top: 1px solid #e2e5ea;
  }
}

.password {
  font-family: var(--mantine-font-family-monospace);
  font-size: 13pt;
}

@page slips {
  margin: 8mm;
}

/* Eight fit on A4 and on US Letter. */
@media print {
  .sheet {
    display: grid;
    grid-auto-rows: minmax(64mm, auto);
    grid-template-columns: 1fr 1fr;
    page: slips;

    & .slip {
      margin: 0 0 -1px;
      border-radius: 0;
    }

    & .slip:nth-child(even) {
      border-left: 0;
    }
  }
}
