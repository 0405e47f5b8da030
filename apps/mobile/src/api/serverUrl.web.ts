/** The server that serves the preview is the one it talks to. */
export function serverUrl(): string | null {
  return window.location.origin;
}
