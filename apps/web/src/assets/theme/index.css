@import '@mantine/core/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';
@import './palette.css';

body {
  background: var(--page);
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

:focus-visible {
  outline-color: var(--accent);
}

@page {
  margin: 9mm;
}

@media print {
  .screen-only {
    display: none !important;
  }
}

@media screen {
  .print-only {
    display: none !important;
  }
}
