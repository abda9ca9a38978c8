.row {
  padding-top: 1rem;
  border-top: 1px solid var(--line);

  & .label {
    margin: 0;
    font-weight: 600;
  }

  & .description {
    max-width: 32rem;
    margin-top: 0.125rem;
    font-size: var(--mantine-font-size-sm);
    line-height: 1.45;
  }
}

.switchRow {
  align-items: center;
  justify-content: space-between;
}

.number {
  width: 9rem;
}

@media (min-width: 36em) {
  .numberRow {
    display: grid;
    grid-template-columns: 1fr auto;
    column-gap: 1.5rem;
  }

  .number {
    grid-area: 1 / 2 / 3;
    margin-block: auto;
  }
}

.saveBar {
  position: sticky;
  bottom: 1rem;
  z-index: 2;
  padding: 0.75rem 0.75rem 0.75rem 1.25rem;
  border: 1px solid var(--accent);
  border-radius: var(--mantine-radius-lg);
  background: var(--card);
  box-shadow: var(--shadow);
}
