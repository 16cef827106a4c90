/* The passenger list, on screen and on paper. */

@media screen {
  .panel {
    display: flex;
    flex-direction: column;
  }
}

/* On paper each rider gets a box for the driver to tick. */
.box {
  display: none;
}

@media print {
  .box {
    display: block;
    width: 1.125rem;
    height: 1.125rem;
    border: 1.5px solid;
    border-radius: 0.25rem;
  }

  .panel.panel td {
    height: auto;
    padding-block: 0.125rem;
  }

  .panel tr {
    break-inside: avoid;
  }
}
