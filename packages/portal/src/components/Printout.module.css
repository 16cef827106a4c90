/* Hidden on screen, and alone on paper. */

.printout {
  display: none;
}

@media print {
  .printout {
    display: block;
  }

  html:has(.printout) {
    color-scheme: light !important;
  }

  body:has(> .printout) {
    overflow: visible !important;

    & > :not(.printout) {
      display: none !important;
    }
  }
}
