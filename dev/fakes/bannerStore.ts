const NOTICE_DURATION_MS = 5000;

export interface Banner {
  key: string;
  title: string;
  body?: string;
  /** The conversation or listing that a notification opens. */
  targetId?: string;
  /** Set on notifications; a dev notice has no action. */
  onPress?(): void;
}

const listeners = new Set<() => void>();
let banners: Banner[] = [];

function setBanners(nextBanners: Banner[]): void {
  banners = nextBanners;
  listeners.forEach((listener) => listener());
}

export function getBanners(): Banner[] {
  return banners;
}

export function subscribeToBanners(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function showBanner(banner: Banner): void {
  setBanners([banner, ...banners.filter(({ key }) => key !== banner.key)]);
}

export function removeBanners(predicate: (banner: Banner) => boolean): void {
  setBanners(banners.filter((banner) => !predicate(banner)));
}

/** Stands in for a system screen that the browser lacks. */
export function showNotice(title: string, body?: string): void {
  const notice = { key: 'notice', title, body };
  showBanner(notice);
  setTimeout(() => removeBanners((banner) => banner === notice), NOTICE_DURATION_MS);
}
