.month {
  width: 100%;
  /* A table grows past its height. Having one lets a day fill its cell. */
  height: 1px;
  table-layout: fixed;
  border-spacing: 0.25rem;

  th {
    color: var(--quiet);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
  }

  tr {
    break-inside: avoid;
  }

  td {
    height: 100%;
    padding: 0;
    vertical-align: top;
  }
}

@media print {
  .month {
    border-collapse: collapse;

    td {
      border: 1px solid var(--field-line);
    }
  }
}
