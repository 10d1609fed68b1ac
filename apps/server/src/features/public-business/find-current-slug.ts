import type { Database } from '../../database/connection';

/** Returns the slug of the published business that had `formerSlug`, until another business claims that. */
export async function findCurrentSlug(database: Database, formerSlug: string): Promise<string | undefined> {
  const business = await database
    .selectFrom('slugRedirects')
    .innerJoin('businesses', 'businesses.id', 'slugRedirects.businessId')
    .select('businesses.slug')
    .where('slugRedirects.slug', '=', formerSlug)
    .where('businesses.published', '=', true)
    .executeTakeFirst();
  return business?.slug;
}
