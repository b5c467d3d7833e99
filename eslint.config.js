const reactNativeConfig = require('@react-native/eslint-config/flat');

/** Each layer of src/, with the other layers that it may import. */
const LAYERS = {
  app: [
    'screens',
    'components',
    'store',
    'repositories',
    'services',
    'domain',
    'theme',
    'i18n',
  ],
  screens: [
    'components',
    'store',
    'repositories',
    'services',
    'domain',
    'theme',
    'i18n',
  ],
  components: ['services', 'domain', 'theme', 'i18n'],
  store: ['repositories', 'services', 'domain', 'i18n'],
  repositories: ['services', 'domain'],
  services: ['domain'],
  i18n: ['domain'],
  theme: [],
  domain: [],
};

const COMMON_PATTERNS = [
  {
    regex: '^\\.\\./(?!.*package\\.json$)',
    message: 'Import from the root of src/, and nothing from outside it.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import icons singly: the barrel adds 1.6 MB.',
  },
];
const NATIVE_PATTERNS = [
  {
    regex:
      '^(native/|@dr\\.pogodin/|@react-native-async-storage/|react-native-share$)',
    allowTypeImports: true,
    message: 'Only app/create*Services may import a native module.',
  },
  {
    regex: '^react-native$',
    importNames: ['PermissionsAndroid', 'Platform', 'Share', 'Vibration'],
    message: 'Use a service.',
  },
];
const MODAL_PATTERN = {
  regex: '^react-native-modal$',
  message: 'Use components/ConfirmDialog.',
};
const IMPURE_PATTERN = {
  regex: '^(react|@react|@reduxjs)',
  message: 'domain/ has no React, Redux or I/O.',
};

function createDevicePattern(device) {
  return {
    regex: `^(screens|components|store)/${device}/`,
    message: `This code must not depend on the ${device}.`,
  };
}

function restrictImports(layer, files, patterns) {
  const otherLayers = Object.keys(LAYERS).filter(
    name => name !== layer && !LAYERS[layer].includes(name),
  );
  const layerPatterns = otherLayers.map(name => ({
    regex: `^${name}(/|$)`,
    message: `${layer}/ must not import ${name}/.`,
  }));
  return {
    files: [`src/${layer}/${files}.{ts,tsx}`],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [...COMMON_PATTERNS, ...layerPatterns, ...patterns]},
      ],
    },
  };
}

const DEFAULT_PATTERNS = [...NATIVE_PATTERNS, MODAL_PATTERN];

module.exports = [
  {ignores: ['.tools/', 'android/', 'screenshots/', 'test-results/']},
  ...reactNativeConfig,
  {rules: {'react/react-in-jsx-scope': 'off'}},
  ...Object.keys(LAYERS).map(layer =>
    restrictImports(layer, '**/*', DEFAULT_PATTERNS),
  ),
  ...['screens', 'components', 'store'].flatMap(layer => [
    restrictImports(layer, 'watch/**/*', [
      ...DEFAULT_PATTERNS,
      createDevicePattern('phone'),
    ]),
    restrictImports(layer, 'phone/**/*', [
      ...DEFAULT_PATTERNS,
      createDevicePattern('watch'),
    ]),
  ]),
  restrictImports('app', 'create*Services', [MODAL_PATTERN]),
  restrictImports('components', 'ConfirmDialog/*', NATIVE_PATTERNS),
  restrictImports('domain', '*', [...DEFAULT_PATTERNS, IMPURE_PATTERN]),
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message:
            'The wall clock can jump. Use TimeSource, or take nowMs as a parameter.',
        },
      ],
    },
  },
  {
    files: ['test/**', 'bench/**', 'src/**/*.test.js'],
    languageOptions: {
      globals: {
        atob: 'readonly',
        btoa: 'readonly',
        performance: 'readonly',
        jest: 'readonly',
        test: 'readonly',
        expect: 'readonly',
        beforeEach: 'readonly',
        afterEach: 'readonly',
      },
    },
  },
  {
    files: ['test/browser/**'],
    languageOptions: {
      globals: Object.fromEntries(
        [
          'getComputedStyle',
          'HTMLMediaElement',
          'innerWidth',
          'localStorage',
          'Node',
          'sessionStorage',
        ].map(name => [name, 'readonly']),
      ),
    },
  },
];
