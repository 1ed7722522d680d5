import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useMarkAlertsRead } from '@/api/alerts';
import { getCompanyKey } from '@/api/companies';
import { useAuth } from '@/context/auth';

interface AlertTarget {
  id: string;
  company_number: string;
  section: string;
}

/** Returns a function that marks an alert read and opens the profile section that it is about. */
export function useOpenAlert(): (alert: AlertTarget) => void {
  const queryClient = useQueryClient();
  const { user } = useAuth();
  const { mutate: markRead } = useMarkAlertsRead();

  return ({ id, company_number: number, section }) => {
    if (user) markRead({ ids: [id] });
    // The device's copy of the profile may be older than the change.
    void queryClient.invalidateQueries({ queryKey: getCompanyKey(number) });
    router.push({ pathname: '/company/[number]', params: { number, section } });
  };
}
