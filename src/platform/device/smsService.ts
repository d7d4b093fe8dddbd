import { sendSMSAsync } from 'expo-sms';

import type { SmsService } from '../smsService';

export const sms: SmsService = {
  async openComposer(phones, message) {
    const { result } = await sendSMSAsync(phones, message);
    return result;
  },
};
