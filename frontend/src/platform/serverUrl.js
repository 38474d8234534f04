export function getServerUrl() {
  return process.env.EXPO_PUBLIC_SERVER_URL;
}
