.tabs {
  display: flex;
  flex-wrap: wrap;
  align-self: flex-start;
  padding: 0.25rem;
  border-radius: var(--mantine-radius-lg);
  background: var(--card);
  box-shadow: var(--shadow);
}

.tab {
  padding: 0 1rem;
  border-radius: 0.75rem;
  color: var(--quiet);
  font-weight: 600;
  line-height: 2.75rem;
  text-decoration: none;

  &:hover {
    color: var(--text);
  }

  &[aria-current] {
    background: var(--mantine-color-accent-light-hover);
    color: var(--text);
  }
}
