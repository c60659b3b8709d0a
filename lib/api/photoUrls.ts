export function getPhotoUrl(apiUrl: string, photoKey: string): string {
  return `${apiUrl}/media/${photoKey}`;
}

export function getThumbnailUrl(apiUrl: string, photoKey: string): string {
  return `${getPhotoUrl(apiUrl, photoKey)}/thumbnail`;
}
