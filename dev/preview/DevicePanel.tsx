import type { CSSProperties, ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DeviceState, FakeDevice } from '../fakes/fakeDevice';
import { SAMPLE_ASSESSMENTS } from '../samples/assessments';
import { SAMPLE_ALERT_EVENTS, SAMPLE_CONTACTS } from '../samples/contacts';
import { TEST_PIN } from '../samples/testPins';

type Control = { [Key in keyof DeviceState]: [string, Key, DeviceState[Key][]] }[keyof DeviceState];

const SAMPLE_SCENARIO = {
  pin: TEST_PIN,
  contacts: SAMPLE_CONTACTS,
  alertEvents: SAMPLE_ALERT_EVENTS,
  assessments: SAMPLE_ASSESSMENTS,
};

const CONTROLS: Control[] = [
  ['App state', 'lifecycleState', ['active', 'inactive', 'background']],
  ['Font scale', 'fontScale', [1, 1.3, 2]],
  ['Connected', 'isConnected', [true, false]],
  ['Can place calls', 'canOpenUrls', [true, false]],
  ['Location permission', 'locationPermission', ['undetermined', 'granted', 'denied', 'blocked']],
  ['Answer to the prompt', 'locationPromptAnswer', ['granted', 'denied', 'blocked', 'hangs']],
  ['Current fix', 'currentFix', ['resolves', 'hangs', 'rejects']],
  ['Last fix age, ms', 'lastKnownFixAgeMs', [null, 300_000, 1_800_000]],
  ['SMS outcome', 'smsOutcome', ['unknown', 'sent', 'cancelled', 'rejects', 'missing']],
  ['Storage fault', 'storageFault', [null, 'writeFails']],
];

export function DevicePanel({ device }: { device: FakeDevice }): ReactNode {
  const state = useStore(device);
  const lastMessage = state.composedMessages.at(-1);
  return (
    <aside lang="en" style={styles.panel}>
      <strong>Fake phone</strong>
      {CONTROLS.map(([label, key, values]) => (
        <label key={key} style={styles.control}>
          {label}
          <select
            value={JSON.stringify(state[key])}
            onChange={(event) => device.setState({ [key]: JSON.parse(event.target.value) })}
          >
            {values.map((value) => (
              <option key={String(value)} value={JSON.stringify(value)}>
                {String(value ?? 'none')}
              </option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={() => window.restartApp()}>Restart the app</button>
      <button onClick={() => window.launchScenario({ isFreshInstall: true })}>Fresh install</button>
      <button onClick={() => window.launchScenario(SAMPLE_SCENARIO)}>
        Load sample data (PIN {TEST_PIN})
      </button>
      <strong>Dialler and links</strong>
      <output>{state.openedUrls.at(-1) ?? 'Nothing opened'}</output>
      <strong>SMS composer</strong>
      <output>
        {lastMessage ? `${lastMessage.phones.join(', ')}: ${lastMessage.message}` : 'Not opened'}
      </output>
      <strong>Addresses and routes</strong>
      <output>
        {state.geoSource === 'server' ? 'From the server' : 'Fake: the server has no geodata yet'}
      </output>
    </aside>
  );
}

const styles = {
  panel: {
    width: 280,
    maxHeight: '90%',
    display: 'grid',
    gap: 10,
    overflowY: 'auto',
    overflowWrap: 'anywhere',
    padding: 20,
    borderRadius: 18,
    background: '#FFFFFF',
    color: '#0B2B45',
    font: '14px system-ui, sans-serif',
  },
  control: { display: 'flex', justifyContent: 'space-between', gap: 8 },
} satisfies Record<string, CSSProperties>;
