// The pure core runs once, on Node. Whatever touches React Native runs under both the Android and the iOS preset.
const core = ['ledger', 'storage', 'services/sync', 'styles', 'locales'].map((folder) => `<rootDir>/src/${folder}/`);

const compiled = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [first, ...rest] = preset.transformIgnorePatterns;
  const modules =
    'uuid|d3-|fast-check|pure-rand|@noble|@shopify|make-plural|country-to-currency|p-retry|is-network-error|';
  return {
    transform: { '\\.m?[jt]sx?$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [first.replace('(?!(', `(?!(${modules}`), ...rest],
  };
};

const phone = (platform) => ({
  ...compiled(platform),
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testPathIgnorePatterns: core,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup', '<rootDir>/jest.setup.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...compiled('android'), displayName: 'core', roots: [...core, '<rootDir>/plugins/'] },
    phone('android'),
    phone('ios'),
  ],
};
