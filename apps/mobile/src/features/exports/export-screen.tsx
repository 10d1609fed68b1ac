import { useLingui } from '@lingui/react/macro';
import { toLocalDate } from '@salon/domain/amsterdam-time';
import { getPeriodRange, type PeriodUnit } from '@salon/domain/reporting-period';
import { Button } from '@salon/ui/components/button';
import { ChoiceGroup } from '@salon/ui/components/choice-group';
import { ErrorNotice } from '@salon/ui/components/error-notice';
import { Section } from '@salon/ui/components/section';
import { useMutation } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { KeyboardLayout } from '../../components/keyboard-layout';
import { RadioList } from '../../components/radio-list';
import { useDependencies } from '../../dependencies';
import { useApi } from '../../session/session-context';
import { PeriodStepper } from '../periods/period-stepper';

type ExportName = 'clients' | 'appointments' | 'payments';

export function ExportScreen(): ReactNode {
  const { t } = useLingui();
  const api = useApi();
  const { shareFile, getCurrentTime } = useDependencies();
  const [exportName, setExportName] = useState<ExportName>('clients');
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [date, setDate] = useState(() => toLocalDate(getCurrentTime()));

  async function shareExport(): Promise<void> {
    const file = await (exportName === 'clients'
      ? api.request('GET /api/exports/clients', {})
      : api.request(`GET /api/exports/${exportName}`, { query: getPeriodRange(unit, date) }));
    await shareFile({ type: 'csv', ...file });
  }
  const { mutate, isPending, error } = useMutation({ mutationFn: shareExport });

  const exportOptions = [
    { value: 'clients', label: t`Clients`, description: t`Contact details, notes and visits` },
    { value: 'appointments', label: t`Appointments`, description: t`Services, prices and status` },
    { value: 'payments', label: t`Payments`, description: t`Online payments and refunds` },
  ] as const;
  const unitOptions = [
    { value: 'month', label: t`Month` },
    { value: 'quarter', label: t`Quarter` },
    { value: 'year', label: t`Year` },
  ] as const;
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button icon={Share} label={t`Share CSV file`} isLoading={isPending} onPress={() => mutate()} />
    </>
  );

  return (
    <KeyboardLayout footer={footer}>
      <Stack.Screen options={{ title: t`Export to Excel` }} />
      <RadioList options={exportOptions} value={exportName} onChange={setExportName} />
      {exportName !== 'clients' && (
        <Section title={t`Period`}>
          <ChoiceGroup label={t`Period`} options={unitOptions} value={unit} onChange={setUnit} />
          <PeriodStepper unit={unit} date={date} onChange={setDate} />
        </Section>
      )}
    </KeyboardLayout>
  );
}
