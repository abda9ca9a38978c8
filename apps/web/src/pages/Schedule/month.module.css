.sheet {
  margin: -0.25rem;
}

.day {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
  height: 100%;
  min-height: 6rem;
  padding: 0.5rem;
  border: 1px solid transparent;
  border-radius: var(--mantine-radius-md);
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--text);
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;
  text-decoration: none;

  &[data-past] {
    border-color: var(--line);
    background: none;
    box-shadow: none;
    color: var(--quiet);
  }

  &[aria-current] {
    border-color: var(--accent);
  }

  &:hover {
    background: var(--raised);
  }
}

.dayHead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
}

.dayNumber {
  font-size: 1.15em;
  font-weight: 700;
}

.gapCount {
  padding: 0 0.4em;
  border-radius: 1em;
  background: var(--danger-fill);
  color: var(--mantine-color-white);
  font-weight: 600;
}

.station {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.3em;
}

.stationName {
  color: var(--quiet);
  font-size: 0.9em;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.heading {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 0.25rem;
  margin-bottom: 0.2em;
  font-weight: 600;
}

.lines {
  margin: 0.25em 0 0;
  padding: 0;
  color: var(--quiet);
  list-style: none;

  li {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  [data-gap] {
    color: var(--danger);
    font-weight: 600;
  }
}

@media screen {
  [aria-current] .dayNumber {
    padding: 0 0.45em;
    border-radius: 1em;
    background: var(--accent-fill);
    color: var(--mantine-color-white);
  }
}

/* A phone has room for the bars alone. Screen readers still get the words. */
@media screen and (max-width: 48em) {
  .day {
    gap: 0.25rem;
    min-height: 4rem;
    padding: 0.375rem 0.2rem;
  }

  .dayHead {
    display: contents;
  }

  .dayHead > * {
    align-self: center;
  }

  .gapCount {
    order: 1;
  }

  .detail {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }
}

@page month {
  size: landscape;
}

@media print {
  body:has(.sheet) {
    page: month;
  }

  .sheet {
    margin: -0.75rem 1px 0;
  }

  .sheet .day {
    gap: 1pt;
    min-height: 22mm;
    padding: 2pt 4pt;
    border: 0;
    background: none;
    color: var(--text);
    font-size: 7pt;
    line-height: 1.2;
  }

  .gapCount {
    background: none;
    color: var(--danger);
  }

  /* Names run on, which saves paper and cuts none short. */
  .lines {
    margin: 0;
    color: var(--text);

    li {
      display: inline;
      white-space: normal;
    }

    li:not(:last-child)::after {
      content: ', ';
    }
  }
}
