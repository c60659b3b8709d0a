/** What a link or a notification asks the app to open. */
export type LinkTarget =
  | { conversationId: string }
  | { listingId: string }
  | { activationToken: string }
  | { resetToken: string };

export function parseLink(url: string, prefixes: string[]): LinkTarget | null {
  const prefix = prefixes.find((candidate) => url.startsWith(candidate));
  if (prefix === undefined) {
    return null;
  }

  const [location = ''] = url.slice(prefix.length).split('#');
  const [path = '', query] = location.split('?');
  const [route, id] = path.split('/').filter(Boolean);
  const token = new URLSearchParams(query).get('token') ?? '';

  switch (route) {
    case 'activate':
      return { activationToken: token };
    case 'reset-password':
      return { resetToken: token };
    case 'l':
      return id === undefined ? null : { listingId: id };
    default:
      return null;
  }
}

export function getListingLink(publicUrl: string, listingId: string): string {
  return `${publicUrl}/l/${listingId}`;
}
