const API_PORT = 8000;

/** The dev API runs on the same host as Metro. */
export function getDevApiUrl(metroHostname: string): string {
  return `http://${metroHostname}:${API_PORT}`;
}
