/* The town map and its markers. */

.town-map {
  --pill: #fff;
  --on-pill: #0e1116;
  position: relative;
  flex: 1;
  width: 100%;
  height: 100%;
  isolation: isolate;

  &[data-scheme='dark'] {
    --pill: #1c1f25;
    --on-pill: #f4f6f9;
  }
  > div {
    width: 100%;
    height: 100%;
    position: absolute;
  }
}

.town-marker {
  position: absolute;
  display: grid;
  place-items: center;
  box-sizing: border-box;
  translate: -50% -50%;

  > span {
    position: absolute;
    left: calc(100% + 6px);
    max-width: 170px;
    padding: 6px 12px;
    overflow: hidden;
    border-radius: 99px;
    background: var(--pill);
    box-shadow: 0 1px 5px #0002;
    color: var(--on-pill);
    font:
      12px/16px Inter-SemiBold,
      sans-serif;
    text-overflow: ellipsis;
    white-space: nowrap;
    pointer-events: none;

    &[data-on-left='true'] {
      right: calc(100% + 6px);
      left: auto;
    }
  }
}

.town-stop {
  width: 15px;
  height: 15px;
  border: 3px solid;
  border-radius: 50%;
  background: #fff;

  &[role='button']::before {
    content: '';
    position: absolute;
    inset: -12px;
  }
}

.town-closed {
  width: 22px;
  height: 22px;
  border: 2px solid #fff;
  border-radius: 50%;
  background: linear-gradient(#fff 0 0) center / 10px 3px no-repeat currentColor;
}

.town-pin {
  width: 36px;
  height: 48px;
  translate: -50% -96%;

  path {
    fill: currentColor;
    stroke: #fff;
    stroke-width: 2;
  }
  circle {
    fill: #fff;
  }
  > span {
    top: 4px;
  }
}

.town-bus {
  width: 40px;
  height: 40px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: currentColor;
  box-shadow: 0 0 0 10px color-mix(in srgb, currentColor 20%, transparent);

  > i {
    position: absolute;
    inset: -13px;
    background: currentColor;
    clip-path: polygon(50% 0, 61% 15%, 39% 15%);
  }
}
