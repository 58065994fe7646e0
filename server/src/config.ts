import { z } from 'zod';

export const DEFAULT_RATE_LIMIT_PER_MINUTE = 120;

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(z.array(proxyAddressSchema));

const listenSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
});

const serverSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  TRUST_PROXY: z
    .union(
      [z.stringbool({ truthy: ['true'], falsy: ['false'] }), proxyListSchema],
      'must be true, false, or a comma-separated list of addresses and CIDR ranges',
    )
    .default(false),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(DEFAULT_RATE_LIMIT_PER_MINUTE),
});

type Environment = Record<string, string | undefined>;

interface ServerConfig {
  databaseUrl: string;
  trustProxy: boolean | string[];
  rateLimitPerMinute: number;
}

/** An empty variable counts as unset. Errors omit the values, since one holds a password. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(problems.join('; '));
}

export function readListenOptions(environment: Environment): { port: number; host: string } {
  const { PORT, HOST } = parseEnvironment(listenSchema, environment);
  return { port: PORT, host: HOST };
}

export function readServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    trustProxy: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
  };
}
