import {PhoneApp} from 'app/PhoneApp';
import {AppDriver, performAction, advanceTime} from './AppDriver';
import {createDevices} from './devices';
import {installSuspendableTimers} from './javaScriptTimers';
import {WatchDriver} from './WatchDriver';

export {performAction, advanceTime};

const PHONE_WINDOW = {width: 360, height: 780, scale: 3, fontScale: 1};

/** Returns drivers for a linked watch and phone. Neither app is launched yet. */
export function createApps() {
  const {link, watch, phone, vibrations} = createDevices();
  const timers = installSuspendableTimers();
  return {
    link,
    timers,
    watch: new WatchDriver(watch, vibrations),
    phone: new AppDriver(phone, PhoneApp, PHONE_WINDOW),
    setLinkMode: mode => performAction(() => link.setMode(mode)),
    async suspendJavaScript(durationMs) {
      timers.isSuspended = true;
      await advanceTime(durationMs);
    },
    resumeJavaScript: () => performAction(timers.resume),
  };
}

/** The watch shows Q1 12:00 of a default game, and the phone its games list. */
export async function createAppsInGame({launchesPhone = false} = {}) {
  const apps = createApps();
  await apps.watch.launch();
  if (launchesPhone) {
    await apps.phone.launch();
  } else {
    await apps.setLinkMode('unreachable');
  }
  await apps.watch.startGame();
  return apps;
}
