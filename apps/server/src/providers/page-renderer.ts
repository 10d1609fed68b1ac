import type { PageData } from '@salon/api/page-data';

/** The build of the booking page. */
export interface PageRenderer {
  /** The directory of the files that browsers download. */
  assetDirectory: string;
  /** Returns the UTF-8 bytes of the HTML document for `url`, which is a path with its query string. */
  renderPage(url: string, pageData: PageData): Promise<Buffer>;
}
