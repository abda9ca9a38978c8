.side {
  display: none;
}

.top {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-app);
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.5rem 0.5rem 0.5rem 1rem;
  border-bottom: 1px solid var(--line);
  background: var(--page);
}

.skip {
  position: fixed;
  top: 0.5rem;
  left: 0.5rem;
  z-index: var(--mantine-z-index-max);
  padding: 0.75rem 1rem;
  border-radius: var(--mantine-radius-md);
  background: var(--card);
  color: var(--text);

  &:not(:focus) {
    translate: 0 -200%;
  }
}

@media screen {
  .content {
    padding: 1.25rem 1rem 3rem;
  }
}

@media screen and (min-width: 62em) {
  .frame {
    display: grid;
    grid-template-columns: 16.5rem minmax(0, 1fr);
  }

  .top {
    display: none;
  }

  .side {
    position: sticky;
    top: 0.75rem;
    display: block;
    height: calc(100dvh - 1.5rem);
    margin: 0.75rem 0 0.75rem 0.75rem;
    border-radius: var(--mantine-radius-lg);
    background: var(--card);
    box-shadow: var(--shadow);
  }

  .content {
    padding: 1.75rem 2rem 3rem;
  }
}
