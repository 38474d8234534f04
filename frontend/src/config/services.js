const services = { serverUrl: '', billing: null, adSlot: null };

/**
 * Stores what the entry point hands in. `billing` (the Billing interface) and `adSlot` (the
 * AdSlot interface) stay null in a build without a vendor.
 */
export function configureServices({ serverUrl, billing = null, adSlot = null }) {
  if (!serverUrl)
    throw new Error('serverUrl is required: set EXPO_PUBLIC_SERVER_URL at build time.');
  Object.assign(services, { serverUrl: serverUrl.replace(/\/$/, ''), billing, adSlot });
}

export function getServices() {
  return services;
}
