/** Returns the server's address. `app.config.ts` refuses to build a release without HTTPS. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was unset when the bundle was built');
  return apiUrl;
}
