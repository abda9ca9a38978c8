.views {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: 0.75rem;

  @media (min-width: 48em) {
    grid-template-columns: repeat(4, 1fr);
  }
}

.view {
  display: grid;
  align-content: start;
  gap: 0.125rem;
  padding: 0.875rem 1rem;
  border: 1.5px solid transparent;
  border-radius: var(--mantine-radius-lg);
  background: var(--card);
  box-shadow: var(--shadow);

  &:hover {
    border-color: var(--line);
  }

  &[aria-pressed='true'] {
    border-color: var(--accent);
    color: var(--accent);
  }
}

.spots {
  max-height: 15rem;
  margin: 0;
  padding: 0 0.75rem;
  overflow-y: auto;
  border-radius: var(--mantine-radius-md);
  background: var(--raised);
  font-size: var(--mantine-font-size-sm);
  list-style: none;

  & li {
    padding-block: 0.5rem;
  }

  & li + li {
    border-top: 1px solid var(--line);
  }
}
