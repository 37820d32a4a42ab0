import { Global, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { APP_INTERCEPTOR } from '@nestjs/core';
import { TypeOrmModule, type TypeOrmModuleOptions } from '@nestjs/typeorm';
import type { Settings } from '../settings/settings';
import { connectionUrl } from './connection-url';
import { Database } from './database';
import { ExpirySweep } from './expiry.sweep';
import { cutWhenHung } from './hung-connections';
import { prepareDatabase } from './prepare-database';
import { SnakeNamingStrategy } from './snake-naming.strategy';
import { TransactionInterceptor } from './transaction.interceptor';

async function poolOptions(
  config: ConfigService<Settings, true>,
): Promise<TypeOrmModuleOptions> {
  const url = config.get('DATABASE_URL', { infer: true });
  return {
    type: 'postgres',
    url: connectionUrl(url, {
      // Connections start unprivileged, so a query that misses its transaction sees nothing.
      role: await prepareDatabase(url),
      search_path: 'public',
      // The policies inflate cost estimates, and compiling then takes longer than the query.
      jit: 'off',
      // Requests already fill the cores, and search relies on a union being read in order.
      max_parallel_workers_per_gather: '0',
      // The default suits spinning disks, and would sort each recipe's lines rather than read them in order.
      random_page_cost: '1.1',
      statement_timeout: '60s',
      // Frees the locks of an instance that vanished.
      idle_in_transaction_session_timeout: '30s',
    }),
    applicationName: 'ladlebook',
    poolSize: config.get('DATABASE_POOL_SIZE', { infer: true }),
    connectTimeoutMS: 10_000,
    extra: {
      keepAlive: true,
      onConnect: cutWhenHung(url, 65_000),
      // A new connection must plan every statement again, so a lull shouldn't close them.
      idleTimeoutMillis: 300_000,
    },
    installExtensions: false,
    namingStrategy: new SnakeNamingStrategy(),
    autoLoadEntities: true,
    toRetry: () => false,
  };
}

@Global()
@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [ConfigService],
      useFactory: poolOptions,
    }),
  ],
  providers: [
    Database,
    ExpirySweep,
    { provide: APP_INTERCEPTOR, useClass: TransactionInterceptor },
  ],
  exports: [Database],
})
export class DatabaseModule {}
