export type ContactPickerResult =
  | { kind: 'picked'; name: string; phones: string[] }
  | { kind: 'cancelled' }
  | { kind: 'denied'; canAskAgain: boolean };

export interface ContactPickerService {
  pickContact(): Promise<ContactPickerResult>;
}
