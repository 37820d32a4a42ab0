import type { Server } from 'node:http';
import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';

const GRACE_MS = 10_000;
const IDLE_CHECK_MS = 100;

/** Lets running requests finish, without waiting on kept-alive connections or a slow model. */
@Injectable()
export class GracefulShutdown implements BeforeApplicationShutdown {
  constructor(private readonly host: HttpAdapterHost) {}

  beforeApplicationShutdown() {
    const server = this.host.httpAdapter.getHttpServer() as Server;
    server.prependListener('request', (_, response) =>
      response.setHeader('Connection', 'close'),
    );
    const idleCheck = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CHECK_MS,
    ).unref();
    const deadline = setTimeout(
      () => server.closeAllConnections(),
      GRACE_MS,
    ).unref();
    server.once('close', () => {
      clearInterval(idleCheck);
      clearTimeout(deadline);
    });
  }
}
