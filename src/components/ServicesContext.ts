import { createContext } from 'react';

import type { AccountSession } from '../services/AccountSession';
import type { AppServices } from '../services/AppServices';
import { useRequiredContext } from '../ui/useRequiredContext';

export const ServicesContext = createContext<AppServices | null>(null);
export const SessionContext = createContext<AccountSession | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

/** Available on every screen except onboarding. */
export function useSession(): AccountSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}
