/** The link with which the iOS share extension opens the app. It names no screen. */
export function isShareLink(url: string): boolean {
  return /^[\w.+-]+:\/\/dataUrl=/i.test(url);
}
