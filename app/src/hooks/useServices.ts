import { ServicesContext } from '../providers/ServicesContext';
import type { Services } from '../services/createServices';
import { useRequiredContext } from './useRequiredContext';

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}
