// Waits for the page, so that storing the app for offline use never slows the first visit.
addEventListener('load', () => navigator.serviceWorker?.register('/app/sw.js'));
