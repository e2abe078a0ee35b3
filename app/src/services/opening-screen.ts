/** Makes the next sign-in open at Discover. A phone keeps no record of the screen that was left. */
export function forgetOpenScreen(): void {
  return undefined;
}
