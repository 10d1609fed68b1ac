import { BusinessScreen } from '@salon/booking/business/business-screen';
import type { ReactNode } from 'react';
import { usePageData } from '../page-data';
import { HomePage } from '../pages/home-page';

export default function IndexRoute(): ReactNode {
  const { slug } = usePageData();
  return slug === null ? <HomePage /> : <BusinessScreen slug={slug} />;
}
