.drop {
  border: 1.5px dashed var(--quiet);
  background: transparent;

  &[data-accept] {
    border-color: var(--accent);
    background: var(--raised);
  }
}

.review {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1rem;

  @media (min-width: 75em) {
    grid-template-columns: 23rem minmax(0, 1fr);
  }

  /* What takes the focus stays clear of the bar. */
  & :is(select, button) {
    scroll-margin-bottom: 9rem;
  }
}

.choice {
  display: grid;
  grid-template-columns: minmax(0, 4fr) minmax(0, 5fr);
  align-items: center;
  gap: 0.5rem;
  overflow-wrap: anywhere;
}

.bar {
  position: sticky;
  bottom: 0.75rem;
  z-index: 3;
  border: 1px solid var(--accent);
}
