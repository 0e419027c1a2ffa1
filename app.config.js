import { existsSync } from 'node:fs';
import path from 'node:path';
import parseApiUrl from './src/services/device/parseApiUrl.js';

export default function createConfig({ config, projectRoot }) {
  // `expo export` evaluates this file once before it loads .env itself.
  const envPath = path.join(projectRoot, '.env');
  if (existsSync(envPath)) {
    process.loadEnvFile(envPath);
  }

  // Gradle and Xcode embed this config with NODE_ENV unset, so unset counts as a release.
  const isDevelopment = process.env.NODE_ENV === 'development';
  const setting = process.env.SIFON_API_URL;
  // Development commands such as `expo install` need no server.
  const apiUrl = isDevelopment && !setting ? undefined : parseApiUrl(setting, { isDevelopment });

  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: {
        ...config.ios.infoPlist,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: isDevelopment,
        },
      },
    },
    extra: { apiUrl },
  };
}
