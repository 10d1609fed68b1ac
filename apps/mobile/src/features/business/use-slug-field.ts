import { useLingui } from '@lingui/react/macro';
import type { RouteResponse } from '@salon/api/contract';
import { findSlugError, MIN_SLUG_LENGTH, normalizeSlug } from '@salon/domain/slug';
import type { TextFieldProps } from '@salon/ui/components/text-field';
import { MESSAGE_BY_REASON } from '@salon/ui/i18n/validation-messages';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebouncedValue } from '../../components/use-debounced-value';
import { useApi } from '../../session/session-context';
import { formatPageAddress } from './format-page-address';

const DEBOUNCE_DELAY_MS = 300;

/** Checks `slugText` while the owner types, and returns the props of its text field. */
export function useSlugField(slugText: string): TextFieldProps {
  const { t } = useLingui();
  const feedback = useSlugFeedback(slugText);
  return { label: t`Web address`, autoCapitalize: 'none', autoCorrect: false, inputMode: 'url', ...feedback };
}

function useSlugFeedback(slugText: string): { hint: string } | { error: string } {
  const { t } = useLingui();
  const slug = normalizeSlug(slugText);
  const slugError = findSlugError(slug);
  const isTyping = useDebouncedValue(slug, DEBOUNCE_DELAY_MS) !== slug;
  const { data: availability } = useSlugAvailability(slug, { enabled: !slugError && !isTyping });

  if (slugError && slug.length >= MIN_SLUG_LENGTH && !isTyping) return { error: t(MESSAGE_BY_REASON[slugError]) };
  // A failed check does not block the form, because the server checks again on save.
  if (!availability) return { hint: t`The address of your booking page.` };
  if (!availability.available) return { error: t`This address is already taken` };

  const address = formatPageAddress(availability.bookingPageUrl);
  return { hint: t`Clients book at ${address}` };
}

function useSlugAvailability(
  slug: string,
  { enabled }: { enabled: boolean },
): UseQueryResult<RouteResponse<'GET /api/slugs/:slug'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['slugs', slug],
    queryFn: () => api.request('GET /api/slugs/:slug', { params: { slug } }),
    enabled,
    gcTime: 0,
  });
}
