import { existsSync } from 'node:fs';
import { WEB_BUILD_DIRECTORY, createStaticWebHandler } from './http/webApp.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';
import { parseSettings } from './settings.js';

async function main() {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings);
  const hasWebBuild = existsSync(WEB_BUILD_DIRECTORY);
  const webHandler = hasWebBuild ? createStaticWebHandler() : undefined;
  const server = await startServer({ settings, logger, webHandler });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      logger.info({ signal }, 'Shutting down');
      await server.close();
    });
  }
  if (!hasWebBuild)
    logger.warn('frontend/dist is missing: serving the API only. Run npm run build.');
  if (!settings.smtpUrl) logger.warn('SMTP_URL is not set: the app offers guest sign-in only.');
  logger.info({ url: server.url }, 'Sureline is listening');
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
