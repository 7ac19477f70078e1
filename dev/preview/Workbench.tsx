import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';

import { eraseSharedCloud } from './previewCloud';
import {
  parseSettings,
  SETTING_NAMES,
  SETTING_OPTIONS,
  type DataScenario,
  type Settings,
} from './settings';

const CLOUD_ID_KEY = 'cloudId';
const MEMBER_SCENARIO_KEY = 'memberScenario';

function getCloudId(): string {
  const cloudId = localStorage.getItem(CLOUD_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(CLOUD_ID_KEY, cloudId);
  return cloudId;
}

function getDeviceUrl(deviceName: string, settings: Settings, data: string | null): string {
  const parameters = { device: deviceName, cloud: getCloudId(), ...settings };
  return `/?${new URLSearchParams({ ...parameters, ...(data && { data }) })}`;
}

interface DevicePanelProps {
  deviceName: string;
  /** Replaces the device's stored data when the frame first loads. */
  scenario: string | null;
  onLoad?: () => void;
}

function DevicePanel({
  deviceName,
  scenario,
  onLoad,
  children,
}: PropsWithChildren<DevicePanelProps>): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [settings, setSettings] = useState(() => parseSettings(new URLSearchParams()));
  const [initialUrl] = useState(() => getDeviceUrl(deviceName, settings, scenario));

  const changeSettings = (changedSettings: Settings) => {
    setSettings(changedSettings);
    frameRef.current?.contentWindow?.postMessage({ settings: changedSettings }, location.origin);
  };

  return (
    <>
      <iframe ref={frameRef} title={`${deviceName}’s iPhone`} src={initialUrl} onLoad={onLoad} />
      <section className="controls" aria-label={`${deviceName}’s settings`}>
        <h1>{deviceName}’s iPhone</h1>
        {SETTING_NAMES.map((name) => (
          <label key={name}>
            {SETTING_OPTIONS[name].label}
            <select
              value={settings[name]}
              onChange={(event) => changeSettings({ ...settings, [name]: event.target.value })}
            >
              {SETTING_OPTIONS[name].values.map((value) => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
        {children}
      </section>
    </>
  );
}

export function Workbench(): ReactElement {
  const [isMemberShown, setIsMemberShown] = useState(false);
  const [reset, setReset] = useState<{ count: number; scenario: DataScenario } | null>(null);

  const replaceData = async (scenario: DataScenario) => {
    await eraseSharedCloud(getCloudId());
    // David's device may be hidden, so its data is replaced the next time that it loads.
    localStorage.setItem(MEMBER_SCENARIO_KEY, scenario);
    setReset({ count: (reset?.count ?? 0) + 1, scenario });
  };

  return (
    <main className="workbench" key={reset?.count}>
      <DevicePanel deviceName="Anna" scenario={reset?.scenario ?? null}>
        <button onClick={() => void replaceData('fresh')}>Fresh install</button>
        <button onClick={() => void replaceData('sample')}>Load the sample family</button>
        <button onClick={() => setIsMemberShown(!isMemberShown)}>
          {isMemberShown ? 'Hide' : 'Show'} David’s iPhone
        </button>
      </DevicePanel>
      {isMemberShown && (
        <DevicePanel
          deviceName="David"
          scenario={localStorage.getItem(MEMBER_SCENARIO_KEY)}
          onLoad={() => localStorage.removeItem(MEMBER_SCENARIO_KEY)}
        />
      )}
    </main>
  );
}
