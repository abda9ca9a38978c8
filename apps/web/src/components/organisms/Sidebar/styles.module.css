.sidebar {
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
  height: 100%;
  padding: 0.75rem 0.75rem 0.5rem;
}

.department {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.25rem;
  min-height: 2.75rem;
  padding: 0.5rem 0.75rem;
  border-radius: var(--mantine-radius-md);
  background: var(--raised);
}

.sections {
  flex: 1;
  margin-inline: -0.75rem;
  overflow-y: auto;
}

.title {
  padding: 0.75rem 1.5rem 0.125rem;
  color: var(--quiet);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.link {
  position: relative;
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  padding-inline: 1.5rem;
  color: var(--text);
  font-weight: 500;
  outline-offset: -2px;
  text-decoration: none;

  @media (pointer: fine) {
    min-height: clamp(1.875rem, 4.5dvh, 2.375rem);
  }

  & svg {
    color: var(--quiet);
  }

  &::before {
    content: '';
    position: absolute;
    inset: 0.25rem auto 0.25rem 0;
    width: 3px;
    border-radius: 0 3px 3px 0;
    background: var(--accent);
    scale: 1 0;

    @media (prefers-reduced-motion: no-preference) {
      transition: scale 200ms;
    }
  }

  &:hover,
  &[aria-current] {
    background: var(--raised);
  }

  &[aria-current],
  &[aria-current] svg {
    color: var(--accent);
    font-weight: 600;
  }

  &:global(.pending) {
    cursor: progress;
  }

  &:global(.pending)::before,
  &[aria-current]::before {
    scale: 1;
  }
}

.account {
  padding: 0.5rem 0 0 0.75rem;
  border-top: 1px solid var(--line);
}
