.spot {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr) auto auto;
  gap: 0.5rem;
  align-items: start;
}

.required {
  padding: 0.625rem 0.25rem;
}

@media (max-width: 48em) {
  .spot {
    grid-template-columns: 1fr auto;
    padding: 0.75rem 0.75rem 0.25rem;
    border: 1px solid var(--line);
    border-radius: var(--mantine-radius-lg);

    > :nth-child(-n + 2) {
      grid-column: 1 / -1;
    }
  }
}
