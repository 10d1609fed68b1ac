export function getBusinessHref({ slug }: { slug: string }): string {
  return `/businesses/${slug}`;
}
