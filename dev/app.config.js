import app from '../app.json' with { type: 'json' };

export default {
  name: app.expo.name,
  slug: 'sifon-dev',
  version: app.expo.version,
  platforms: ['web'],
  extra: { apiUrl: process.env.SIFON_API_URL },
};
