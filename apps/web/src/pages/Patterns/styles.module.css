.day {
  height: 2.9rem;
  padding: 0.25rem 0.125rem;
  border-radius: var(--mantine-radius-md);
  background: var(--raised);
  text-align: center;
}

.crews {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(16rem, 100%), 1fr));
  gap: 1rem;
}

.crew {
  padding: 1rem;
  border: 1px solid var(--line);
  border-top-width: 6px;
  border-radius: var(--mantine-radius-md);
}

.fields {
  min-width: 0;
  margin: 0;

  /* Officers read a pattern in these fields, so they must not fade. */
  &:disabled input {
    color: var(--text);
    cursor: default;
    opacity: 1;
  }
}
