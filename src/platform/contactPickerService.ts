export type ContactPickerResult =
  | { kind: 'picked'; name: string; phones: string[] }
  | { kind: 'cancelled' }
  | { kind: 'denied'; canAskAgain: boolean };

export interface ContactPickerService {
  /** Requests the permission where the platform needs one. Rejects when no picker can open. */
  pickContact(): Promise<ContactPickerResult>;
}
