/* A map and the panel around it. */

.panel {
  position: relative;
  overflow: hidden;
  /* Keeps the map's own layers under menus and dialogs. */
  isolation: isolate;
}

.canvas {
  position: absolute;
  inset: 0;
  display: grid;
}
