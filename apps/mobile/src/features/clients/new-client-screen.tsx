import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { closeScreen } from '../../components/close-screen';
import { NewClientForm } from './new-client-form';

export function NewClientScreen(): ReactNode {
  return <NewClientForm onCreated={showCreatedClient} />;
}

function showCreatedClient(clientId: string): void {
  closeScreen();
  router.push(`/clients/${clientId}`);
}
