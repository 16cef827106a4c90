/* The sign-in form beside its picture of a route. */

.layout {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 1rem;
  min-height: 100dvh;
  padding: 1rem;
  background: var(--colour-card);
}

.form {
  width: min(100%, 23rem);
  margin: auto;
  overflow-wrap: anywhere;
}

.feature {
  display: flex;
  flex-direction: column;
  padding: 3rem;
  border-radius: var(--mantine-radius-xl);
  background: linear-gradient(
    150deg,
    var(--colour-featureFrom),
    var(--colour-featureTo)
  );
  color: var(--colour-onFill);
  text-wrap: balance;

  & > svg {
    width: min(100%, 32rem);
    margin: auto;
  }

  @media (width < 56em) {
    display: none;
  }
}

.behind,
.ahead {
  fill: none;
  stroke-linecap: round;
  stroke-width: 7;
}

.behind {
  stroke: currentcolor;
  opacity: 0.25;
}

.ahead {
  stroke: var(--colour-accentFill);
}

.stop {
  fill: var(--colour-featureFrom);
  stroke: currentcolor;
  stroke-width: 4;
}

.bus {
  fill: var(--colour-accentFill);
}
