import { IoError, type LocalFile } from '@/platform/types';

import { HOST_PATH } from './protocol';

async function handToHost(file: File, token: string): Promise<LocalFile> {
  const reply = await fetch(`${HOST_PATH}/picked`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
    body: file,
  });
  if (!reply.ok) throw new IoError('io', await reply.text());
  return { name: file.name, source: (await reply.json()) as string };
}

/** Opens the browser's file dialog, and copies what was chosen to where the host can read it. */
export async function pickFiles(accept: string, token: string): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, hidden: true, accept });
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Promise.all(Array.from(input.files ?? [], (file) => handToHost(file, token)));
}

/** A download is a browser's nearest thing to a share sheet. */
export function download(href: string, name: string): void {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
