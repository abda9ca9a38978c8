.bar {
  flex: 1;
  height: 0.5rem;
  border-radius: 1rem;
  background: var(--line);

  &[data-done='true'] {
    background: var(--success);
  }
}

.step {
  display: flex;
  gap: 1rem;
  padding: 1.25rem;

  & + & {
    border-top: 1px solid var(--line);
  }

  &[aria-current='step'] {
    box-shadow: inset 3px 0 var(--accent);
  }
}

.mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  margin-top: 0.25rem;
  border: 1.5px dashed var(--field-line);
  border-radius: 50%;
  color: var(--quiet);
  font-weight: 700;

  &[data-done='true'] {
    border: none;
    background: var(--mantine-color-success-light-hover);
    color: var(--success);
  }

  [aria-current='step'] > & {
    border: none;
    background: var(--accent-fill);
    color: var(--mantine-color-white);
  }
}
