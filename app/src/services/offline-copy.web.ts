/**
 * A new version is downloaded whole and then waits, until the user applies it or every tab has
 * closed. So a page never runs with the files of two versions, and never reloads unasked.
 */
export function keepOfflineCopy(onUpdate: (apply: () => void) => void): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;

  function follow(registration: ServiceWorkerRegistration): void {
    function offerWaiting(): void {
      const { waiting, active } = registration;
      if (!waiting || !active) return;
      onUpdate(() => {
        // Another tab may have applied it already.
        if (waiting.state !== 'installed') return location.reload();
        waiting.addEventListener('statechange', () => waiting.state === 'activated' && location.reload());
        waiting.postMessage({ type: 'SKIP_WAITING' });
      });
    }
    const watchInstalling = (): void =>
      registration.installing?.addEventListener('statechange', offerWaiting);
    registration.addEventListener('updatefound', watchInstalling);
    watchInstalling();
    offerWaiting();
    // A tab that stays open never navigates, which is when a browser looks for a new version.
    document.addEventListener('visibilitychange', () => {
      if (!document.hidden) registration.update().catch(() => undefined);
    });
  }

  // If it cannot be installed now, the app still works online, and the next visit tries again.
  navigator.serviceWorker
    .register('/app/service-worker.js')
    .then(follow)
    .catch(() => undefined);
}
