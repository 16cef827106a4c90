/* Global styles, and overrides of Mantine's. */

/* A focused control scrolls clear of the bars that stick to the edges. */
html {
  scroll-padding-block: 5rem;
}

body {
  background: var(--colour-page);
  overflow-wrap: break-word;
}

h1,
h2 {
  letter-spacing: -0.015em;
}

.lucide {
  flex: none;
}

.mantine-Button-root {
  --button-height-sm: 2.75rem;
  --button-height-xs: 2.25rem;
  --button-padding-x-sm: 1rem;
}

.mantine-Button-root[data-variant='default'] {
  border-color: transparent;
}

/* Mantine centres it by a transition, which reduced motion leaves out. */
.mantine-Button-loader {
  display: flex;
  transform: translate(-50%, -50%);
}

.mantine-Input-wrapper {
  --input-height-sm: 2.75rem;
}

.mantine-Input-input:focus,
.mantine-Input-input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

.mantine-Input-wrapper[data-error] {
  --input-color: var(--colour-text);
  --input-placeholder-color: var(--colour-muted);
}

.mantine-Input-input {
  text-overflow: ellipsis;
}

.mantine-InputWrapper-label {
  margin-bottom: 0.25rem;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;
}

.mantine-InputWrapper-error + .mantine-InputWrapper-description {
  display: none;
}

/* See-through, so that the track shows on the page and on a card. */
.mantine-SegmentedControl-root {
  background: color-mix(in srgb, var(--colour-muted) 10%, transparent);
}

[data-mantine-color-scheme='dark'] .mantine-SegmentedControl-indicator {
  background: var(--mantine-color-dark-4);
}

.mantine-SegmentedControl-label {
  padding: 0.45rem 1rem;
  font-weight: 600;
}

.mantine-Menu-item,
.mantine-Combobox-option,
.mantine-Select-option {
  align-content: center;
  min-height: 2.75rem;
  border-radius: var(--mantine-radius-sm);
  overflow-wrap: anywhere;
}

.mantine-Combobox-option:not([data-combobox-selected]) > :nth-child(2) {
  color: var(--colour-muted);
}

.mantine-Combobox-options,
.mantine-Select-options {
  max-height: 18rem;
  overflow-y: auto;
}

.mantine-List-item {
  overflow-wrap: anywhere;
}

/* The toasts' column is wider than they are. It always leaves room for a page's
   bottom bar, since asking with body:has() restyles the page on every change. */
.mantine-Notifications-root {
  margin-bottom: 4.75rem;
  pointer-events: none;
}

/* In the opposite scheme, to stand out from the card that it covers. */
.mantine-Notification-root {
  width: fit-content;
  max-width: 100%;
  margin-inline: auto;
  background: var(--colour-text);
  pointer-events: auto;
}

.mantine-Notification-description,
.mantine-Notification-closeButton {
  background: none;
  color: var(--colour-card);
}

@media (pointer: coarse) {
  .mantine-Button-root {
    --button-height-xs: 2.75rem;
  }
}

@media print {
  body {
    background: none;
  }

  [data-no-print] {
    display: none !important;
  }
}
