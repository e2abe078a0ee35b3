export function forgetOpenScreen(): void {
  history.replaceState(null, '', '/app/');
}
