import {format} from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** react-native-modal uses this deprecated React Native API. */
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

let consoleProblems;

beforeEach(() => {
  consoleProblems = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      consoleProblems.push(format(...values));
    });
  }
});

afterEach(() => {
  expect(consoleProblems.filter(text => !LIBRARY_WARNING.test(text))).toEqual(
    [],
  );
});
