/** "Station 2" comes before "Station 10". */
export const { compare: compareNames } = new Intl.Collator('en-US', { numeric: true });
