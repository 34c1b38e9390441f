jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keychain', () => require('./keychain'));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({})) }));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    exists: jest.fn(async () => false),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('../src/device/language', () => ({ deviceLocale: () => 'pt-BR' }));
jest.mock('../src/device/textScale', () => ({ textScale: 1, styleScale: 1 }));
// Testing Library would read an icon's glyph as part of its button's name.
jest.mock('@react-native-vector-icons/material-design-icons/static', () => ({
  MaterialDesignIcons: () => null,
}));
