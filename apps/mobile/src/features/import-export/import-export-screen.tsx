import { useLingui } from '@lingui/react/macro';
import { ListCard } from '@salon/ui/components/card';
import { ListRow } from '@salon/ui/components/list-row';
import { Section } from '@salon/ui/components/section';
import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';

export function ImportExportScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Import and export`}>
      <Section title={t`Switch from another system`}>
        <ListCard>
          <ListRow
            icon={FileSpreadsheet}
            title={t`Clients from a file`}
            subtitle={t`Excel or CSV`}
            onPress={() => router.push('/import/clients')}
          />
          <ListRow
            icon={BookUser}
            title={t`Clients from your contacts`}
            subtitle={t`You choose who to import`}
            onPress={() => router.push('/import/contacts')}
          />
          <ListRow
            icon={CalendarPlus}
            title={t`Appointments from a calendar`}
            subtitle={t`Google Calendar or another .ics file`}
            onPress={() => router.push('/import/calendar')}
          />
        </ListCard>
      </Section>
      <Section title={t`Use your data elsewhere`}>
        <ListCard>
          <ListRow
            icon={Share}
            title={t`Export to Excel`}
            subtitle={t`Clients, appointments and payments`}
            onPress={() => router.push('/export')}
          />
          <ListRow
            icon={CalendarSync}
            title={t`Calendar link`}
            subtitle={t`See your appointments in your own calendar app`}
            onPress={() => router.push('/calendar-feed')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
