export function formatPageAddress(bookingPageUrl: string): string {
  return bookingPageUrl.replace(/^https?:\/\//, '');
}
