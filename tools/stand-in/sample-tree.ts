import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Tree } from './tree';

/** The generated files. They have plain names there, so that they check out alike on every system. */
export const SAMPLE_DIR = join(__dirname, 'sample');

const PHOTOS = {
  'Alpine dawn': 'alpine-dawn',
  'Autumn hills': 'autumn-hills',
  'Blue ridges': 'blue-ridges',
  'Desert dunes': 'desert-dunes',
  'Lake at dusk': 'lake-at-dusk',
  'Moonlit pines': 'moonlit-pines',
  'Spring valley': 'spring-valley',
  'Winter peaks': 'winter-peaks',
};

/** The device's path, the file in `SAMPLE_DIR`, and a film's or a track's picture. */
const FILES: [path: string, source: string, art?: string][] = [
  ...Object.entries(PHOTOS).map(([title, source]): [string, string] => [`/Photos/${title}.jpg`, `${source}.jpg`]),
  ['/Photos/Trips/富士山の朝.jpg', 'winter-peaks.jpg'],
  ['/Photos/Trips/Закат на озере.jpg', 'lake-at-dusk.jpg'],
  ['/Photos/Trips/كثبان الصحراء.jpg', 'desert-dunes.jpg'],
  [
    '/Photos/Trips/The long way round the ridge on the last morning, just before the clouds came in (1 of 2).jpg',
    'blue-ridges.jpg',
  ],
  ['/Videos/A day in the valley.mp4', 'film.mp4', 'film-poster.jpg'],
  ['/Videos/Damaged recording.mp4', 'damaged.mp4'],
  ['/Music/Quiet Hours/01 First Light.mp3', 'track-1.mp3', 'cover.jpg'],
  ['/Music/Quiet Hours/02 Slow River.mp3', 'track-2.mp3', 'cover.jpg'],
  ['/Music/Quiet Hours/03 Evening Bells.mp3', 'track-3.mp3', 'cover.jpg'],
  ['/Archive/Old harbour.jpg', 'old-harbour.jpg'],
  ['/Archive/Practice tape.mp3', 'track-4.mp3'],
  ['/Documents/Trail guide.pdf', 'guide.pdf'],
  ['/Documents/Household budget.xlsx', 'budget.xlsx'],
  ['/Private/Savings.xlsx', 'budget.xlsx'],
];

const FIRST_DATE = Date.UTC(2026, 2, 7, 9, 30);
const DATE_STEP_MS = 211 * 3_600_000;

export function copySample(tree: Tree): void {
  const read = (source: string): Buffer => readFileSync(join(SAMPLE_DIR, source));
  FILES.forEach(([path, source, art], index) => {
    // Scattered, so that sorting by date differs from sorting by name.
    tree.put(path, read(source), { modifiedAt: FIRST_DATE + ((index * 5) % 23) * DATE_STEP_MS });
    if (art) tree.putArt(path, read(art));
  });
  for (const user of ['owner', 'member']) tree.put('/home/Notes.txt', `Only the ${user} sees this folder.\n`, { user });
  mkdirSync(tree.diskPath('/Uploads'), { recursive: true });
}
