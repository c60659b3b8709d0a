import './browser.css';

/** Makes the app measure the frame that browser.css draws, and applies the `dev.insets` setting. */
export function installPhoneFrame(): void {
  document.documentElement.dataset.insets = localStorage.getItem('dev.insets') ?? 'none';

  // react-native-web reads the window dimensions from the visual viewport.
  const viewport = window.visualViewport;
  if (!viewport) return;
  Object.defineProperties(viewport, {
    width: { get: () => document.body.clientWidth / viewport.scale },
    height: { get: () => document.body.clientHeight / viewport.scale },
  });
  viewport.dispatchEvent(new Event('resize'));
}
