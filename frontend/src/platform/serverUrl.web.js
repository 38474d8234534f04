/** The server that serves the web app also serves the API. */
export function getServerUrl() {
  return window.location.origin;
}
