.banner {
  margin: -0.5rem 0 1.25rem;
  padding-left: 0.75rem;
  border: 1px dashed var(--field-line);
  border-radius: var(--mantine-radius-lg);
}
