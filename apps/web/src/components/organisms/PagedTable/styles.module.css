.card {
  scroll-margin-top: 5rem;
}

.scroller {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
}

.sorter {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 2.75rem;
  margin-block: -0.75rem;
  font: inherit;
  letter-spacing: inherit;
  text-transform: inherit;
}

.pager {
  padding: 0.5rem 0.5rem 0.5rem 1rem;
  border-top: 1px solid var(--line);
}
