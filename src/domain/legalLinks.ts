/** Apple's standard license agreement, which covers an app that has none of its own. */
export const TERMS_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

/** Set by the publisher at build time. App Review requires it. */
export const PRIVACY_POLICY_URL = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL as string | undefined;
