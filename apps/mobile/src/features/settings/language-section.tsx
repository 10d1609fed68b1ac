import { useLingui } from '@lingui/react/macro';
import type { Locale } from '@salon/domain/locale';
import { ChoiceGroup } from '@salon/ui/components/choice-group';
import { Section } from '@salon/ui/components/section';
import type { ReactNode } from 'react';
import { useToasts } from '../../components/use-toasts';
import { useUpdateUser } from '../../session/use-update-user';

// Not translated, so that a user finds their language from any other.
const LANGUAGE_OPTIONS: { value: Locale; label: string }[] = [
  { value: 'nl', label: 'Nederlands' },
  { value: 'en', label: 'English' },
];

export function LanguageSection({ locale }: { locale: Locale }): ReactNode {
  const { t } = useLingui();
  const { showError } = useToasts();
  const updateUser = useUpdateUser();
  const pendingLocale = updateUser.isPending ? updateUser.variables.locale : undefined;

  return (
    <Section title={t`Language`}>
      <ChoiceGroup
        label={t`Language`}
        options={LANGUAGE_OPTIONS}
        value={pendingLocale ?? locale}
        onChange={(newLocale) => updateUser.mutate({ locale: newLocale }, { onError: showError })}
      />
    </Section>
  );
}
