.button {
  --button-height-md: 2.75rem;
}

.inputBox {
  --input-height-md: 2.75rem;

  &:not([data-error]) {
    --input-bd: var(--field-line);
    --input-bd-focus: var(--accent);
  }
}

/* Safari on a phone zooms in on a field whose text is smaller than this. */
@media (pointer: coarse) {
  .input {
    font-size: 1rem;
  }
}

.label {
  margin-bottom: 0.375rem;
  font-weight: 500;
}

.hint {
  line-height: 1.45;
}

.tickBox:not(:checked) {
  border-color: var(--field-line);
}

input:not(:checked) + .switchTrack {
  background: var(--field-line);
}

.chosen {
  background: var(--mantine-color-accent-light);
  color: var(--text);
  font-weight: 500;
}

.menuItem {
  min-height: 2.75rem;
  font-size: var(--mantine-font-size-md);
  font-weight: 500;
}

.segments {
  background: var(--card);
  box-shadow: inset 0 0 0 1px var(--line);
}

.skeleton::after {
  background: var(--raised);
}

.tableHead th {
  color: var(--quiet);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
  white-space: nowrap;
}
