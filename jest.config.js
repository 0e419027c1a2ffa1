const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
});

export default {
  projects: ['ios', 'android'].map(createProject),
  // Jest's default would leave one of two cores idle.
  maxWorkers: 2,
  // The first test of a run also waits for Babel to transform React Native.
  testTimeout: 60_000,
};
