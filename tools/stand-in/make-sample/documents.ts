import { GlobalFonts, PDFDocument, type SKRSContext2D } from '@napi-rs/canvas';
import { strToU8, zipSync } from 'fflate';

import { paintLandscape, SCENES, type Scene } from './landscape';

const A4 = { width: 595, height: 842 };

const WALKS: [title: string, scene: Scene, lines: string[]][] = [
  [
    'Spring valley',
    SCENES['spring-valley'],
    [
      '6 km, 2 hours, easy',
      'Follow the stream up through the meadows.',
      'Cross at the footbridge and return under the pines.',
    ],
  ],
  [
    'Autumn hills',
    SCENES['autumn-hills'],
    ['11 km, 4 hours, moderate', 'A round of three low summits.', 'The second has the best view and the least wind.'],
  ],
  [
    'Blue ridges',
    SCENES['blue-ridges'],
    ['17 km, 6 hours, long', 'Keep to the crest from the first cairn.', 'There is no water after the saddle.'],
  ],
  [
    'Alpine dawn',
    SCENES['alpine-dawn'],
    ['9 km, 5 hours, steep', 'Leave the hut two hours before sunrise.', 'Take a lamp and a warm layer.'],
  ],
];

export function makeGuide(): Buffer {
  GlobalFonts.registerFromPath(
    require.resolve('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
    'Plex',
  );
  const pdf = new PDFDocument({ title: 'Trail guide' });
  WALKS.forEach(([title, scene, lines], index) => {
    const pen = pdf.beginPage(A4.width, A4.height) as SKRSContext2D;
    paintLandscape(pen, scene, A4.width, 420);
    pen.fillStyle = '#1c2430';
    pen.font = '40px Plex';
    pen.fillText(title, 56, 510);
    pen.font = '18px Plex';
    lines.forEach((line, row) => pen.fillText(line, 56, 560 + row * 32));
    pen.font = '12px Plex';
    pen.fillText(`Trail guide, page ${index + 1} of ${WALKS.length}`, 56, 790);
    pdf.endPage();
  });
  return pdf.close();
}

export function makeBudget(): Uint8Array {
  const costs = Object.entries({ Groceries: 420, Energy: 135, Transport: 90, Holidays: 150 });
  const rows = costs.map(
    ([name, amount]) => `<row><c t="inlineStr"><is><t>${name}</t></is></c><c><v>${amount}</v></c></row>`,
  );
  const schemas = 'http://schemas.openxmlformats.org';
  const [sheetml, relations] = [`${schemas}/spreadsheetml/2006/main`, `${schemas}/officeDocument/2006/relationships`];
  const link = (type: string, target: string): string =>
    `<Relationships xmlns="${schemas}/package/2006/relationships"><Relationship Id="r1" Type="${relations}/${type}" Target="${target}"/></Relationships>`;
  const override = (part: string, type: string): string =>
    `<Override PartName="${part}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;
  const parts = {
    '[Content_Types].xml':
      `<Types xmlns="${schemas}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>` +
      `${override('/xl/workbook.xml', 'sheet.main')}${override('/xl/sheet.xml', 'worksheet')}</Types>`,
    '_rels/.rels': link('officeDocument', 'xl/workbook.xml'),
    'xl/_rels/workbook.xml.rels': link('worksheet', 'sheet.xml'),
    'xl/workbook.xml': `<workbook xmlns="${sheetml}" xmlns:r="${relations}"><sheets><sheet name="Monthly" sheetId="1" r:id="r1"/></sheets></workbook>`,
    'xl/sheet.xml': `<worksheet xmlns="${sheetml}"><sheetData>${rows.join('')}</sheetData></worksheet>`,
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])), {
    mtime: '2026-03-01',
  });
}
