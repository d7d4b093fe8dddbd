import type {
  ContactPickerResult,
  ContactPickerService,
} from '../../src/platform/contactPickerService';
import type { FakeDevice } from './fakeDevice';

type ContactPickerState = { contactPickerResult: ContactPickerResult };

export const INITIAL_CONTACT_PICKER_STATE: ContactPickerState = {
  contactPickerResult: { kind: 'picked', name: 'Tía Rosa', phones: ['300 000 0020'] },
};

export function createFakeContactPickerService(device: FakeDevice): ContactPickerService {
  return { pickContact: async () => device.getState().contactPickerResult };
}
