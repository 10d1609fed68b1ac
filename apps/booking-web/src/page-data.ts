import { PAGE_DATA_HEADER, type PageData } from '@salon/api/page-data';
import { useRequiredContext } from '@salon/ui/use-required-context';
import { requestHeaders } from 'expo-server';
import { createContext } from 'react';

export const PageDataContext = createContext<PageData | null>(null);

export const PAGE_DATA_ELEMENT_ID = 'page-data';

/** On the server the JSON is in the render request. `Document` copies it to a script element for the browser. */
export function readPageDataJson(): string {
  const json =
    typeof window === 'undefined'
      ? requestHeaders().get(PAGE_DATA_HEADER)
      : document.getElementById(PAGE_DATA_ELEMENT_ID)?.textContent;
  if (!json) throw new Error(`The page was rendered without the ${PAGE_DATA_HEADER} header`);
  return json;
}

export function readPageData(): PageData {
  return JSON.parse(readPageDataJson()) as PageData;
}

export function usePageData(): PageData {
  return useRequiredContext(PageDataContext, 'PageDataContext');
}

/** For the routes that the server renders only on a salon's subdomain. */
export function useSlug(): string {
  const { slug } = usePageData();
  if (slug === null) throw new Error('useSlug was called on the base host');
  return slug;
}
