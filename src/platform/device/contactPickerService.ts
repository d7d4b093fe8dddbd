import type { ContactPickerService } from '../contactPickerService';

export const contactPicker: ContactPickerService = {
  pickContact: async () => ({ kind: 'cancelled' }),
};
