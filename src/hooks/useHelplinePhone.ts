import { getHelplinePhoneLabel, type ReferencedHelplineId } from '../domain/helplineReference';
import { useDirectory } from './useDirectory';

export function useHelplinePhone(helplineId: ReferencedHelplineId): string {
  return getHelplinePhoneLabel(helplineId, useDirectory()?.helplines ?? []);
}
