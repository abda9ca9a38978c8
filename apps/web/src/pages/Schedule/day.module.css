.station {
  break-inside: avoid;
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
  gap: 1rem;
}

.card {
  break-inside: avoid;
}

.crew {
  margin: 0;

  > div {
    display: grid;
    grid-template-columns: minmax(0, 5fr) minmax(0, 6fr);
    gap: 0.5rem;
    padding: 0.5em 0;
    border-top: 1px solid var(--line);
  }

  dt {
    color: var(--quiet);
  }

  dd {
    margin: 0;
    font-weight: 600;
  }
}

@media print {
  .cards {
    grid-template-columns: 1fr 1fr;
    gap: 3mm;
  }

  .card {
    padding: 3mm;
    border: 1px solid var(--field-line);
    border-radius: 2mm;
  }

  .crew {
    margin-top: 1mm;
    font-size: 9pt;

    > div {
      padding: 1pt 0;
    }
  }
}
