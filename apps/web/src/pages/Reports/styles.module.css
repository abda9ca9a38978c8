.period,
.day {
  flex: 1 1 10rem;
  min-width: 0;
}

.search {
  display: flex;
  flex: 3 1 14rem;

  /* Level with the fields beside it, which have labels above them. */
  padding-top: 1.75rem;
}

@media (max-width: 36em) {
  .period {
    flex-basis: 100%;
  }

  .search {
    padding-top: 0;
  }
}

.answer[aria-busy='true'] {
  opacity: 0.6;
  transition: opacity 0s 300ms;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  margin: 0;

  & > * {
    flex: 1 1 9.5rem;
    justify-content: space-between;
  }
}

.table {
  font-variant-numeric: tabular-nums;
  scroll-margin-top: 5rem;

  & > * {
    box-shadow: none;
  }

  /* Reports have up to ten columns, so they sit closer than in other tables. */
  & th {
    white-space: normal;
  }

  & :is(th, td):not(:first-child) {
    padding-left: 0;
  }
}

.date {
  white-space: nowrap;
}

.text {
  min-width: 4.5rem;
  max-width: 20rem;
  overflow-wrap: break-word;
}

.note {
  min-width: 12rem;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
