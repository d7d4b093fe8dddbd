/** Android always reports `unknown`, and only when the app resumes. */
export type SmsOutcome = 'sent' | 'cancelled' | 'unknown';

export interface SmsService {
  /** Rejects when the device has no SMS app or iOS fails to send. */
  openComposer(phones: string[], message: string): Promise<SmsOutcome>;
}
