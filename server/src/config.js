import { number, object, string } from 'yup';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

function defineInteger(min, max) {
  const message = `\${path} must be an integer from ${min} to ${max}.`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

const environmentSchema = object({
  DATABASE_URL: string()
    .required('DATABASE_URL is not set; expected postgresql://user:password@host/database.')
    .matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgresql://.'),
  DATABASE_POOL_SIZE: defineInteger(1, 1000).default(10),
  HOST: string(),
  PORT: defineInteger(0, 65_535).default(3000),
  TRUST_PROXY: defineInteger(0, 10).default(0),
  LOG_LEVEL: string().oneOf(LOG_LEVELS).default('info'),
});

/** Reads the settings from `environment`. Throws an error that names the first invalid one. */
export function readConfig(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const settings = environmentSchema.validateSync(Object.fromEntries(nonEmptyEntries));
  return {
    databaseUrl: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    trustedProxyCount: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
  };
}
