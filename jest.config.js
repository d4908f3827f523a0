const core = {
  displayName: 'core',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/{cases,domain,storage,photos,store,release}/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
};

module.exports = { projects: [core] };
