import {WatchApp} from 'app/WatchApp';
import {MINUTE_MS} from 'domain/numbers';
import {createWatchStore} from 'store/watch/createWatchStore';
import {FakeWatch} from '../fakes/FakeWatch';
import {createBrowserDisk} from './browserDisk';
import {preview, renderDevice} from './deviceFrame';
import {emulateTouchWithMouse} from './mouseGestures';

const watch = new FakeWatch(
  preview.link,
  preview.watchConditions,
  createBrowserDisk('watch'),
);
watch.onVibrate = preview.logVibration;
const services = watch.launch();

const emitAmbientUpdate = () =>
  watch.session?.emitAmbientUpdate(preview.isWatchDimmed);
preview.onDimChange = emitAmbientUpdate;
emitAmbientUpdate();
setInterval(() => preview.isWatchDimmed && emitAmbientUpdate(), MINUTE_MS);

emulateTouchWithMouse();
renderDevice(
  watch,
  <WatchApp services={services} store={createWatchStore(services)} />,
);
