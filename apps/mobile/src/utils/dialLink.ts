/** "(555) 010-0123 ext. 4" as a link that dials it. A comma waits before the extension. */
export function dialLink(phone: string): string {
  return `tel:${phone.replace(/(ext\D*|[x#]\s*)(?=\d)/i, ',').replace(/[^\d+,]/g, '')}`;
}
