export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const report = () => onChange(navigator.onLine);
  report();
  addEventListener('online', report);
  addEventListener('offline', report);
  return () => {
    removeEventListener('online', report);
    removeEventListener('offline', report);
  };
}
