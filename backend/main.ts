import { readConfig } from './config';
import { createServer } from './server';

const config = readConfig(process.env);
const server = await createServer(config);
console.log(
  `Chalkpack's backend is at ${await server.listen({ host: config.HOST, port: config.PORT })}`,
);
