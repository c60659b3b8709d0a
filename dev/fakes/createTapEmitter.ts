import type { NotificationTarget, Unsubscribe } from '@/services/device/types';

type TapListener = (target: NotificationTarget) => void;

/** A tap fired before the app subscribes is held for the first listener, as a launch tap is. */
export function createTapEmitter() {
  const listeners = new Set<TapListener>();
  let launchTarget: NotificationTarget | null = null;

  function fireTap(target: NotificationTarget): void {
    launchTarget = listeners.size === 0 ? target : null;
    listeners.forEach((listener) => listener(target));
  }

  function addTapListener(listener: TapListener): Unsubscribe {
    listeners.add(listener);
    if (launchTarget) fireTap(launchTarget);
    return () => void listeners.delete(listener);
  }

  return { fireTap, addTapListener };
}
