/** Null for anything but a whole number of bytes: Nextcloud reports an unknown quota as a negative one. */
export function parseByteCount(text: string | undefined): number | null {
  const count = text?.trim() ? Number(text) : NaN;
  return Number.isSafeInteger(count) && count >= 0 ? count : null;
}

/** Without quotes or `W/`: Apache's ETag is weak just after a write and strong later. */
export function parseEtag(text: string | undefined): string | null {
  if (!text) return null;
  let etag = text.trim();
  if (etag.startsWith('W/')) etag = etag.slice(2);
  return (etag[0] === '"' && etag[etag.length - 1] === '"' ? etag.slice(1, -1) : etag) || null;
}
