const YES = /^(x|y|yes|true|1|[✓✔√☑✅]\uFE0F?|current|valid|certified|active)$/iu;
const NO = /^(n|no|false|0|☐|expired|lapsed|inactive)$/i;

export function saysYes(cell: string): boolean {
  return YES.test(cell);
}

export function saysNo(cell: string): boolean {
  return NO.test(cell);
}
