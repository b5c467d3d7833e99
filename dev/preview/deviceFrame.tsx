import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import {Dimensions} from 'react-native';
import type {DeviceConditions} from '../fakes/conditions';
import type {FakeDevice} from '../fakes/FakeDevice';
import './device.css';

export const {preview} = window.parent;

function playAudio(audioBase64: string, startMs: number) {
  const audio = new Audio(`data:audio/aac;base64,${audioBase64}`);
  audio.currentTime = startMs / 1_000;
  const hasStarted = audio.play();
  return () => hasStarted.then(() => audio.pause());
}

/** A browser has no system font size, so the preview's control supplies one. */
function applyFontScale(fontScale: number) {
  const override = () => Object.assign(Dimensions.get('window'), {fontScale});
  override();
  Dimensions.addEventListener('change', override);
}

export function renderDevice(
  device: FakeDevice<DeviceConditions>,
  app: ReactNode,
) {
  device.speaker = playAudio;
  window.addEventListener('pagehide', () => device.kill());
  applyFontScale(preview.fontScale);
  createRoot(document.getElementById('root') as HTMLElement).render(app);
}
