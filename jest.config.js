const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
});

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
