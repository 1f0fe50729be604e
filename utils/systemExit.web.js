/** Makes the browser ask before the page is closed. Returns a function that stops it. */
export function interceptSystemExit() {
  const preventUnload = (event) => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}
