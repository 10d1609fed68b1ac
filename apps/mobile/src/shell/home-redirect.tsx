import type { User } from '@salon/api/routes/users';
import { Redirect, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../session/session-context';

export function HomeRedirect(): ReactNode {
  const { user } = useSession();
  return <Redirect href={getHomePath(user)} />;
}

function getHomePath(user: User | null): Href {
  if (!user) return '/sign-in';
  if (!user.role) return '/choose-role';
  if (user.role === 'client') return '/my-appointments';
  return user.businessId ? '/calendar' : '/onboarding';
}
