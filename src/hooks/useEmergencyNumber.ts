import { formatEmergencyNumber } from '../domain/emergencyNumber';
import { useSettings } from './useAppContext';

/** Returns the configured number with its digits grouped. */
export function useEmergencyNumber(): string {
  return formatEmergencyNumber(useSettings((settings) => settings.emergencyNumber));
}
