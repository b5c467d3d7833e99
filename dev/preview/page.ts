import {
  createPhoneConditions,
  createWatchConditions,
  DEFAULT_FREE_BYTE_COUNT,
  type WatchConditions,
} from '../fakes/conditions';
import {FakeLink, type LinkMode} from '../fakes/FakeLink';
import {storeSampleGames} from '../sampleData';
import {createBrowserDisk} from './browserDisk';
import type {PreviewEnvironment} from './environment';

const LOW_FREE_BYTE_COUNT = 5e6;

function getElement<Type extends HTMLElement>(id: string): Type {
  return document.getElementById(id) as Type;
}

const hapticLog = getElement('haptic-log');
const watchFrame = getElement<HTMLIFrameElement>('watch');
const phoneFrame = getElement<HTMLIFrameElement>('phone');

const preview: PreviewEnvironment = {
  link: new FakeLink(),
  watchConditions: createWatchConditions(),
  phoneConditions: createPhoneConditions(),
  fontScale: 1,
  isWatchDimmed: false,
  logVibration({pattern}) {
    hapticLog.append(
      Object.assign(document.createElement('li'), {textContent: pattern}),
    );
    hapticLog.scrollTop = hapticLog.scrollHeight;
  },
};
window.preview = preview;

function launchApps(frames = [watchFrame, phoneFrame]) {
  frames.forEach(frame => {
    frame.src = `/${frame.id}.html`;
  });
}

/** Applies a select's value now and on each change, and keeps it across a reload. */
function bindSelect(id: string, applyValue: (value: string) => void) {
  const select = getElement<HTMLSelectElement>(id);
  select.value = sessionStorage.getItem(id) ?? select.value;
  applyValue(select.value);
  select.addEventListener('change', () => {
    sessionStorage.setItem(id, select.value);
    applyValue(select.value);
  });
}

function bindClick(id: string, onClick: () => void) {
  getElement(id).addEventListener('click', onClick);
}

bindSelect('link', mode => preview.link.setMode(mode as LinkMode));
bindSelect('microphone', state => {
  preview.watchConditions.microphone = state as WatchConditions['microphone'];
  // Stands in for the return from the system settings.
  watchFrame.contentDocument?.dispatchEvent(new Event('visibilitychange'));
});
bindSelect('storage', state => {
  preview.watchConditions.freeByteCount =
    state === 'full' ? LOW_FREE_BYTE_COUNT : DEFAULT_FREE_BYTE_COUNT;
});
bindSelect('watch-size', size =>
  document.body.style.setProperty('--watch-size', `${size}px`),
);
bindSelect('phone-width', width =>
  document.body.style.setProperty('--phone-width', `${width}px`),
);
bindSelect('font-scale', fontScale => {
  preview.fontScale = Number(fontScale);
  launchApps();
});

bindClick('dim', () => {
  preview.isWatchDimmed = getElement<HTMLInputElement>('dim').checked;
  preview.onDimChange?.();
});
bindClick('restart', () => launchApps([watchFrame]));
bindClick('load-samples', () => {
  localStorage.clear();
  storeSampleGames(createBrowserDisk('watch'), createBrowserDisk('phone'));
  launchApps();
});
bindClick('clear', () => {
  localStorage.clear();
  hapticLog.replaceChildren();
  launchApps();
});
