import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { AppModule, type ServerParts } from './app.module';
import { acceptJsonBodies } from './common/json-body';
import { serveOpenApi } from './common/open-api';

/** Longer than a proxy keeps an idle connection, so that it never reuses one as we close it. */
const KEEP_ALIVE_MS = 125_000;
/** Enough to upload a large import over a slow line. */
const UPLOAD_TIME_LIMIT_MS = 3_600_000;

/** Migrates the database and builds the server, ready to `listen`. */
export async function createServer(
  parts: ServerParts,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.with(parts),
    {
      abortOnError: false,
      bodyParser: false,
      logger: false,
    },
  );
  app.set('trust proxy', parts.settings.TRUST_PROXY);
  app.set('etag', false);
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
  app.getHttpServer().requestTimeout = UPLOAD_TIME_LIMIT_MS;
  app.use(helmet(), compression(), forbidCaching);
  acceptJsonBodies(app);
  serveOpenApi(app);
  await app.init();
  app.useLogger(app.get(Logger));
  return app;
}

/** A phone's HTTP cache would otherwise keep friends' recipes on disk. */
function forbidCaching(_: Request, response: Response, next: NextFunction) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
