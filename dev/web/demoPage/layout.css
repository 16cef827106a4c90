/* The layout of the two-phone page. */

.demo-page {
  display: grid;
  grid-template: 100% / clamp(316px, 22vw, 360px) 1fr 284px;

  main {
    container-type: size;
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 28px;
  }
}

.guide {
  display: flex;
  flex-direction: column;
  gap: clamp(8px, 1.6vh, 16px);
  padding: clamp(18px, 3.6vh, 36px) 28px;
  overflow: auto;
  background: linear-gradient(160deg, var(--featureFrom), var(--featureTo));
  color: #b9c4d8;

  h1 {
    display: flex;
    align-items: center;
    gap: 10px;
    color: #fff;
    font-size: 20px;
  }
  img {
    width: 34px;
  }
  .motto {
    margin-top: clamp(0px, 10vh - 62px, 40px);
    color: #fff;
    font:
      clamp(22px, 3.8vh, 34px) / 1.12 Inter-Bold,
      sans-serif;
    letter-spacing: -0.02em;
  }
  .options {
    --inset: #ffffff1a;
    --muted: #c3cde0;
    --card: #fff;
    --text: var(--featureFrom);
    margin: 4px 0;
  }
  ol {
    display: grid;
    padding: 0;
    list-style: none;
    counter-reset: step;
  }
  li {
    position: relative;
    margin-left: 11px;
    padding: 1px 0 clamp(8px, 5vh - 24px, 22px) 24px;
    border-left: 2px solid #ffffff24;
    font-size: 13px;
    counter-increment: step;

    &:last-child {
      padding-bottom: 0;
      border-color: transparent;
    }
    &::before {
      content: counter(step);
      position: absolute;
      top: 0;
      left: -13px;
      width: 24px;
      border-radius: 50%;
      background: var(--accentFill);
      color: #fff;
      font:
        12px/24px Inter-SemiBold,
        sans-serif;
      text-align: center;
    }
  }
  b {
    display: block;
    color: #fff;
    font-size: 15px;
  }
  small {
    margin-top: auto;
    color: #9facc4;
    font-size: 12px;
  }
}

.demo-page h2 {
  font-size: 12px;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.phone-frame {
  /* As large as fits, and no larger than a real phone. */
  --screen: min((100cqh - 96px) * 390 / 820, 50cqw - 50px, 390px);
  position: relative;
  display: grid;
  justify-items: center;
  gap: 10px;

  label {
    display: flex;
    align-items: center;

    svg {
      margin: 0 13px 0 -28px;
      color: var(--muted);
      pointer-events: none;
    }
  }
  select {
    height: 38px;
    padding: 0 34px 0 18px;
    border: 1px solid var(--line);
    border-radius: 19px;
    background: var(--card);
    font-family: Inter-SemiBold, sans-serif;
    appearance: none;
  }
  [role='alert'] {
    position: absolute;
    z-index: 1;
    top: 44px;
    padding: 10px 14px;
    border-radius: 12px;
    background: var(--badTint);
    color: var(--bad);
  }
}

.handset {
  padding: 8px;
  border-radius: calc(var(--screen) * 0.12 + 8px);
  background: #07090d;
  box-shadow:
    0 0 0 1.5px #4a515e,
    0 18px 40px -12px #0b122066;

  > div {
    width: var(--screen);
    height: calc(var(--screen) * 820 / 390);
    overflow: clip;
    /* A rounded overflow lets the app's animated layers through its corners. */
    clip-path: inset(0 round calc(var(--screen) * 0.12));
    background: var(--page) url('../logo.svg') center / 20% no-repeat;
  }
  iframe {
    display: block;
    border: 0;
    transform-origin: 0 0;
  }
}

@media (width < 1080px) {
  .demo-page {
    grid-template: 100% max-content / 1fr 284px;
  }
  .guide {
    grid-area: 2 / 1 / auto / -1;
  }
}

@media (width < 800px) {
  .demo-page {
    display: block;

    main {
      container-type: inline-size;
      flex-wrap: wrap;
      padding: 20px 0;
    }
  }
  .phone-frame {
    --screen: min(100cqw - 40px, 350px);
  }
}
