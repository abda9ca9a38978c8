/* Every colour of the website. Paper is always light, so dark applies to screens alone. */
:root {
  --page: #f9f7ff;
  --card: #ffffff;
  --raised: #f1f2f8;
  --line: #e0e0e0;
  --field-line: #8590a2;
  --text: #141938;
  --quiet: #5a667a;
  --quiet-fill: #5a667a;
  --accent: #0f3460;
  --accent-fill: #0f3460;
  --danger: #c4253f;
  --danger-fill: #c4253f;
  --success: #047857;
  --success-fill: #047857;
  --warning: #a15c07;
  --warning-fill: #a15c07;
  --scrim: rgb(10 12 32 / 62%);
  --shadow: 0 2px 12px rgb(20 25 56 / 7%);
}

@media screen {
  :root[data-mantine-color-scheme='dark'] {
    --page: #1a1a2e;
    --card: #16213e;
    --raised: #1e2b4d;
    --line: #2c3e50;
    --field-line: #64748b;
    --text: #ffffff;
    --quiet: #b0bec5;
    --accent: #8098f2;
    --accent-fill: #4a66d8;
    --danger: #ff7a8e;
    --danger-fill: #d12f4b;
    --success: #10b981;
    --warning: #f59e0b;
    --shadow: 0 2px 12px rgb(0 0 0 / 22%);
  }
}

@media print {
  :root {
    color-scheme: light;
    --page: #ffffff;
    --shadow: none;
  }
}
