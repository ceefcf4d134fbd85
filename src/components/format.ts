import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import prettyBytes from 'pretty-bytes';

/** Blank where the size is unknown. */
export function formatSize(bytes: number | null): string {
  return bytes === null ? '' : prettyBytes(bytes);
}

/** Blank where the date is unknown. */
export function formatDate(time: number | null): string {
  return time === null ? '' : format(time, 'd MMM yyyy');
}

export function formatDateTime(time: number | null): string {
  return time === null ? '' : format(time, 'd MMM yyyy, HH:mm');
}

export function formatAgo(time: number): string {
  return Date.now() - time < 60_000 ? 'Just now' : formatDistanceToNowStrict(time, { addSuffix: true });
}

/** `3:07`, or `1:03:07` from an hour on. */
export function formatDuration(seconds: number): string {
  const whole = Number.isFinite(seconds) ? Math.max(0, Math.floor(seconds)) : 0;
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const pad = (value: number): string => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
}

/** `1 item`, `12,000 items`. */
export function formatCount(count: number, noun?: string): string {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return noun ? `${digits} ${noun}${count === 1 ? '' : 's'}` : digits;
}

/** Joins the parts of a row's second line, leaving out blank ones. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
