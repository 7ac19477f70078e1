/** Each setting is also a URL parameter of a device's page. The first value is the default. */
export const SETTING_OPTIONS = {
  appearance: { label: 'Appearance', values: ['light', 'dark'] },
  fontScale: { label: 'Text size', values: ['1', '1.353', '2', '3.571'] },
  clock: { label: 'Clock', values: ['12-hour', '24-hour'] },
  permissions: { label: 'Permissions', values: ['granted', 'denied'] },
  account: { label: 'iCloud account', values: ['available', 'noAccount', 'otherAccount'] },
  cloudSaves: {
    label: 'iCloud saves',
    values: ['accepted', 'quotaExceeded', 'serverRejectedRequest'],
  },
  network: { label: 'Network', values: ['online', 'offline'] },
  tier: { label: 'Plan', values: ['family', 'free'] },
} as const;

export type SettingName = keyof typeof SETTING_OPTIONS;
export type Settings = { [Name in SettingName]: (typeof SETTING_OPTIONS)[Name]['values'][number] };

export const SETTING_NAMES = Object.keys(SETTING_OPTIONS) as SettingName[];

export function parseSettings(parameters: URLSearchParams): Settings {
  return Object.fromEntries(
    SETTING_NAMES.map((name) => [name, parameters.get(name) ?? SETTING_OPTIONS[name].values[0]]),
  ) as Settings;
}

/** The value of the `data` URL parameter that replaces a device's stored data. */
export type DataScenario = 'sample' | 'fresh' | 'long-text' | 'sync-problems';
