const MONTHS = 'janfebmaraprmayjunjulaugsepoctnovdec';
const TIME = String.raw`(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?`;
const ZONE = String.raw`\s*(?:gmt|utc?|z)?(?:([+-])(\d\d):?(\d\d)?)?`;
const HTTP_DATE = new RegExp(
  String.raw`^(?:[a-z]+,?\s+)?(\d\d?)[\s-]+([a-z]{3})[a-z]*[\s-]+(\d{4}|\d\d)\s+${TIME}${ZONE}$`,
);
const ISO_DATE = new RegExp(String.raw`^(\d{4})-(\d\d)-(\d\d)[t ]${TIME}${ZONE}$`);
const ASCTIME = /^[a-z]{3} ([a-z]{3}) +(\d\d?) ([\d:]+) (\d{4})$/;

function instant(year: number, month: number, day: number, time: (string | undefined)[]): number | null {
  const [hours, minutes, seconds = 0, sign, zoneHours = 0, zoneMinutes = 0] = time;
  const midnight = Date.UTC(year, month, day);
  if (!Number.isInteger(month) || month < 0 || month > 11 || new Date(midnight).getUTCDate() !== day) return null;
  // Go servers write the year 1 for a date that they do not know.
  if (year < 1900 || Number(hours) > 23 || Number(minutes) > 59 || Number(seconds) > 60) return null;
  const offset = (sign === '-' ? -1 : 1) * (Number(zoneHours) * 60 + Number(zoneMinutes));
  return midnight + ((Number(hours) * 60 + Number(minutes) - offset) * 60 + Number(seconds)) * 1000;
}

function parseAnyForm(written: string): number | null {
  const text = written.trim().toLowerCase().replace(ASCTIME, '$2 $1 $4 $3');
  const iso = ISO_DATE.exec(text);
  if (iso) return instant(Number(iso[1]), Number(iso[2]) - 1, Number(iso[3]), iso.slice(4));
  const http = HTTP_DATE.exec(text);
  if (!http) return null;
  const year = Number(http[3]);
  const century = http[3]!.length === 4 ? 0 : year < 70 ? 2000 : 1900;
  return instant(century + year, MONTHS.indexOf(http[2]!) / 3, Number(http[1]), http.slice(4));
}

const MAX_REMEMBERED_DAYS = 20_000;
const USUAL_FORM = /^.{17}(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d GMT$/;
const midnights = new Map<string, number | null>();

/**
 * Reads the three HTTP date forms and ISO 8601, to the whole second, so that a listing and a reply header agree.
 * A date without a zone is UTC. Null for anything else. `Date.parse` differs between engines and uses the phone's zone.
 */
export function parseDate(text: string | undefined): number | null {
  if (!text || text.length > 100) return null;
  if (!USUAL_FORM.test(text)) return parseAnyForm(text);
  // A listing has thousands of dates like "Wed, 06 Jan 2027 06:19:48 GMT", on far fewer days.
  const day = text.slice(0, 17);
  let midnight = midnights.get(day);
  if (midnight === undefined) {
    if (midnights.size >= MAX_REMEMBERED_DAYS) midnights.clear();
    midnights.set(day, (midnight = parseAnyForm(`${day}00:00`)));
  }
  if (midnight === null) return null;
  return midnight + (+text.slice(17, 19) * 3600 + +text.slice(20, 22) * 60 + +text.slice(23, 25)) * 1000;
}
