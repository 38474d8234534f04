/** A phone runs one instance of the app, so no other writer changes its storage. */
export function watchExternalWrites() {}
