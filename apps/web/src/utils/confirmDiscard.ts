export function confirmDiscard(): boolean {
  return window.confirm('Your changes are not saved. Discard them?');
}
