import { useLingui } from '@lingui/react/macro';
import { LANGUAGE_NAMES, LOCALES, type Locale } from '@salon/domain/locale';
import { ChoiceGroup } from '@salon/ui/components/choice-group';
import { Section } from '@salon/ui/components/section';
import type { ReactNode } from 'react';
import { useToasts } from '../../components/use-toasts';
import { useUpdateUser } from '../../session/use-update-user';

const LANGUAGE_OPTIONS = LOCALES.map((locale) => ({ value: locale, label: LANGUAGE_NAMES[locale] }));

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
