export function downloadPngImage(fileName: string, base64: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${base64}`;
  link.download = fileName;
  link.click();
  return Promise.resolve();
}
