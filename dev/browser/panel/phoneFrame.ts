export function getPhoneFrame(): HTMLIFrameElement {
  return document.getElementById('phone') as HTMLIFrameElement;
}

/** Reloads the app, as a cold start would, with `parameters` in its URL. */
export function restartApp(parameters: Record<string, string> = {}): void {
  getPhoneFrame().src = `./app.html?${new URLSearchParams(parameters)}`;
}
