import { type ApiServer, startApiServer } from '../../e2e/harness/apiServer';

declare global {
  var jestApiServer: ApiServer;
}

/** Starts one real server for all Jest projects. Tests share it and create their own users. */
export default async function startServer(): Promise<void> {
  globalThis.jestApiServer = await startApiServer(false);
  process.env.TEST_API_URL = globalThis.jestApiServer.url;
  process.env.TEST_DATABASE_URL = globalThis.jestApiServer.databaseUrl;
}
