import type { SmsOutcome, SmsService } from '../../src/platform/smsService';
import type { FakeDevice } from './fakeDevice';
import { createPendingPromise } from './pendingPromise';

type SmsState = {
  smsOutcome: SmsOutcome | 'rejects' | 'missing' | 'hangs';
  composedMessages: { phones: string[]; message: string }[];
};

export const INITIAL_SMS_STATE: SmsState = { smsOutcome: 'unknown', composedMessages: [] };

export function createFakeSmsService(device: FakeDevice): SmsService {
  return {
    async openComposer(phones, message) {
      const { smsOutcome, composedMessages } = device.getState();
      if (smsOutcome === 'missing') throw new Error('The device has no SMS app');
      device.setState({ composedMessages: [...composedMessages, { phones, message }] });
      if (smsOutcome === 'rejects') throw new Error('The message could not be sent');
      return smsOutcome === 'hangs' ? createPendingPromise() : smsOutcome;
    },
  };
}
