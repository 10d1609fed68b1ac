import { PAGE_DATA_HEADER, type PageData } from '@salon/api/page-data';
import { useRequiredContext } from '@salon/ui/use-required-context';
import { requestHeaders } from 'expo-server';
import { createContext } from 'react';

export const PageDataContext = createContext<PageData | null>(null);

/** On the server the data is in the render request. `Document` copies it to an attribute for the browser. */
export function readPageData(): PageData {
  const json =
    typeof window === 'undefined'
      ? decodeURIComponent(requestHeaders().get(PAGE_DATA_HEADER) ?? '')
      : document.body.dataset.page;
  if (!json) throw new Error(`The page was rendered without the ${PAGE_DATA_HEADER} header`);
  return JSON.parse(json) as PageData;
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
