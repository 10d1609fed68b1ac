import type { PickedFile, SharedFile } from '../../src/dependencies';

export function pickBrowserFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.click();
  });
}

export function downloadBrowserFile({ type, filename, content }: SharedFile): Promise<void> {
  const href = type === 'png' ? `data:image/png;base64,${content}` : URL.createObjectURL(new Blob([content]));
  Object.assign(document.createElement('a'), { href, download: filename }).click();
  return Promise.resolve();
}

function toPickedFile(file: File): PickedFile {
  return { name: file.name, byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
