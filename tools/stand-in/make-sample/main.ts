// Generates the files in ../sample. Needs ffmpeg.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { requireProgram } from '../../servers/programs';
import { SAMPLE_DIR } from '../sample-tree';
import { makeBudget, makeGuide } from './documents';
import { embedThumbnail } from './exif';
import { drawLandscape, SCENES, type Scene } from './landscape';

const FILM = { width: 768, height: 432, rate: 24, seconds: 75, scene: SCENES['spring-valley'] };
const TRACKS = [
  { title: 'First Light', keyHz: 262, beat: 0.5, seconds: 40 },
  { title: 'Slow River', keyHz: 196, beat: 0.75, seconds: 44 },
  { title: 'Evening Bells', keyHz: 330, beat: 0.6, seconds: 48 },
  { title: 'Practice tape', keyHz: 220, beat: 0.4, seconds: 32 },
];

const save = (name: string, bytes: Uint8Array): void => writeFileSync(join(SAMPLE_DIR, name), bytes);
const jpeg = (scene: Scene, width: number, height: number): Buffer =>
  drawLandscape(scene, width, height).toBuffer('image/jpeg', 86);

async function encode(name: string, options: string[], input: Iterable<Buffer> = []): Promise<void> {
  const ffmpeg = spawn(
    requireProgram('ffmpeg'),
    ['-v', 'error', '-y', ...options, '-bitexact', join(SAMPLE_DIR, name)],
    {
      stdio: ['pipe', 'inherit', 'inherit'],
    },
  );
  Readable.from(input).pipe(ffmpeg.stdin);
  const [status] = await once(ffmpeg, 'exit');
  if (status !== 0) throw new Error(`ffmpeg could not make ${name}`);
}

/** An ffmpeg input: plucked notes that wander over a pentatonic scale. */
function melody(keyHz: number, beat: number, seconds: number): string[] {
  const step = `floor(3.5+3.4*sin(floor(t/${beat})*${keyHz / 100}))`;
  const [pitch, age] = [`${keyHz}*pow(2,floor(${step}*2.4)/12)`, `mod(t,${beat})`];
  const note = `0.3*sin(2*PI*${pitch}*${age})*exp(-6*${age}/${beat})*min(1,${age}*200)`;
  return [
    '-f',
    'lavfi',
    '-i',
    `aevalsrc='${note}':d=${seconds},aecho=0.8:0.8:${beat * 1500}:0.35,afade=out:st=${seconds - 3}:d=3`,
  ];
}

function* filmFrames(): Generator<Buffer> {
  for (let frame = 0; frame < FILM.seconds * FILM.rate; frame++) {
    const seconds = frame / FILM.rate;
    const part = seconds / FILM.seconds;
    const sun = { ...FILM.scene.sun, x: 0.1 + 0.8 * part, y: 0.42 - 0.28 * Math.sin(Math.PI * part) };
    yield Buffer.from(drawLandscape({ ...FILM.scene, sun }, FILM.width, FILM.height, seconds / 150).data());
  }
}

async function main(): Promise<void> {
  mkdirSync(SAMPLE_DIR, { recursive: true });
  for (const [name, scene] of Object.entries(SCENES))
    save(`${name}.jpg`, embedThumbnail(jpeg(scene, 1800, 1200), jpeg(scene, 240, 160)));
  save('cover.jpg', jpeg(SCENES['lake-at-dusk'], 320, 320));
  save('film-poster.jpg', jpeg(FILM.scene, 284, 160));
  save('guide.pdf', makeGuide());
  save('budget.xlsx', makeBudget());
  save('damaged.mp4', createHash('shake256', { outputLength: 48_000 }).update('not a film').digest());

  for (const [index, { title, keyHz, beat, seconds }] of TRACKS.entries()) {
    const tags = [`title=${title}`, 'album=Quiet Hours', `track=${index + 1}`].flatMap((tag) => ['-metadata', tag]);
    await encode(`track-${index + 1}.mp3`, [...melody(keyHz, beat, seconds), '-b:a', '48k', ...tags]);
  }
  const frames = `-f rawvideo -pix_fmt rgba -s ${FILM.width}x${FILM.height} -r ${FILM.rate} -i -`.split(' ');
  const codecs = '-c:v libx264 -preset fast -crf 27 -g 48 -pix_fmt yuv420p -c:a aac -b:a 32k'.split(' ');
  await encode('film.mp4', [...frames, ...melody(247, 0.6, FILM.seconds), ...codecs], filmFrames());
}

void main();
