.frame {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  min-height: 100dvh;
}

.column {
  width: min(100%, 29rem);
  margin: auto;
  padding: 2rem 1.25rem;
}

.picture {
  display: none;
  grid-template-columns: minmax(0, 32rem);
  place-content: center;
  gap: 2.5rem;
  margin: 0.75rem;
  padding: 2.5rem;
  border-radius: var(--mantine-radius-lg);
  background: var(--card);
  box-shadow: var(--shadow);

  @media (min-width: 62em) {
    display: grid;
  }
}

.month {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  gap: 0.375rem;
}

.day {
  position: relative;
  display: grid;
  gap: 0.3125rem;
  padding: 0.5rem 0.5rem 0.75rem;
  border-radius: var(--mantine-radius-md);
  background: var(--raised);
  font-weight: 600;

  &:first-child {
    grid-column: 3;
  }

  &:has([data-short='true'])::after {
    content: '';
    position: absolute;
    inset: 0.875rem 0.5rem auto auto;
    padding: 0.3125rem;
    border-radius: 50%;
    background: var(--danger-fill);
  }
}

.bar {
  height: 0.4375rem;
  border-radius: 1rem;
  background: var(--success);

  &[data-short='true'] {
    background: linear-gradient(to right, var(--warning) 55%, var(--line) 0);
  }
}
