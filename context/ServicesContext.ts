import { createContext } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';
import type { Services } from '@/services/device/types';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
