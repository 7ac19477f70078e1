import type { MemberRole } from '../../src/sync/access';

/** The URL parameters of a device's page, other than its settings. */
export interface LaunchParameters {
  /** From `data`: a `DataScenario`, which replaces the stored data. */
  scenario: string | null;
  /** From `cloud`: the ID of a cloud on the dev server. Null gives the page a cloud of its own. */
  cloudId: string | null;
  /** From `role`: opens the sample binder on David's device with that role. */
  memberRole: MemberRole | null;
}

/** Also removes `data` from the URL, so that a reload keeps the stored data. */
export function consumeLaunchParameters(): LaunchParameters {
  const url = new URL(location.href);
  const scenario = url.searchParams.get('data');
  url.searchParams.delete('data');
  history.replaceState(null, '', url);
  return {
    scenario,
    cloudId: url.searchParams.get('cloud'),
    memberRole: url.searchParams.get('role') as MemberRole | null,
  };
}
