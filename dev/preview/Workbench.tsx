import { useRef, useState, type ReactElement } from 'react';

import {
  parseSettings,
  SETTING_NAMES,
  SETTING_OPTIONS,
  type DataScenario,
  type Settings,
} from './settings';

function getDeviceUrl(deviceName: string, settings: Settings, data?: DataScenario): string {
  return `/?${new URLSearchParams({ device: deviceName, ...settings, ...(data && { data }) })}`;
}

function DevicePanel({ deviceName }: { deviceName: string }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [settings, setSettings] = useState(() => parseSettings(new URLSearchParams()));
  const [initialUrl] = useState(() => getDeviceUrl(deviceName, settings));

  const changeSettings = (changedSettings: Settings) => {
    setSettings(changedSettings);
    frameRef.current?.contentWindow?.postMessage({ settings: changedSettings }, location.origin);
  };
  const replaceData = (data: DataScenario) =>
    frameRef.current?.contentWindow?.location.replace(getDeviceUrl(deviceName, settings, data));

  return (
    <>
      <iframe ref={frameRef} title={`${deviceName}’s iPhone`} src={initialUrl} />
      <div className="controls">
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
        <button onClick={() => replaceData('fresh')}>Fresh install</button>
        <button onClick={() => replaceData('sample')}>Load the sample family</button>
      </div>
    </>
  );
}

export function Workbench(): ReactElement {
  return (
    <main className="workbench">
      <DevicePanel deviceName="Anna" />
    </main>
  );
}
