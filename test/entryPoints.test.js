// Runs index.js as Android does, with the fakes in place of the native side.
import {render} from '@testing-library/react-native';
import {AppRegistry, TurboModuleRegistry} from 'react-native';
import {FakeProcess} from '../dev/fakes/FakeProcess';
import {FakeGameSession} from '../dev/fakes/FakeGameSession';
import {advanceTime} from './support/apps';
import {createDevices} from './support/devices';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getAllKeys: async () => [],
    getMany: async () => ({}),
    setMany: async () => {},
  }),
}));

const components = new Map();
const headlessTasks = new Map();
jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation((name, load) => components.set(name, load));
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, load) => headlessTasks.set(name, load));
require('../index');

const {getEnforcing} = TurboModuleRegistry;
const {watch, link} = createDevices();
const process = new FakeProcess(global, () => {});
link.setMode('unreachable');

const PHONE_MODULES = {
  DeviceLink: link.connect('phone', process),
  Disk: {},
  Player: {},
};
const WATCH_MODULES = {
  ...PHONE_MODULES,
  GameSession: new FakeGameSession(watch.conditions),
  Haptics: {},
  Recorder: {},
  SystemClock: watch.clock,
};

test.each([
  ['HashmarkPhone', PHONE_MODULES, 'No games yet.'],
  ['HashmarkWatch', WATCH_MODULES, 'No games yet'],
])(
  '%s and its sync task run with only the modules of that flavor',
  async (name, modules, expectedText) => {
    jest
      .spyOn(TurboModuleRegistry, 'getEnforcing')
      .mockImplementation(
        moduleName => modules[moduleName] ?? getEnforcing(moduleName),
      );

    await headlessTasks.get(`${name}Sync`)()();
    const Root = components.get(name)();
    const view = render(<Root />);
    await advanceTime();

    expect(view.getByText(expectedText)).toBeTruthy();
  },
);
