import { type DynamicModule, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { LoggerModule } from 'nestjs-pino';
import { AccountModule } from './account/account.module';
import { AiModule } from './ai/ai.module';
import { LanguageModel } from './ai/model/language-model';
import { AuthModule } from './auth/auth.module';
import { CategoriesModule } from './categories/categories.module';
import { CommentsModule } from './comments/comments.module';
import { ErrorFilter } from './common/error.filter';
import { GracefulShutdown } from './common/graceful-shutdown';
import { loggingOptions } from './common/logging';
import { RateLimitModule } from './common/rate-limit/rate-limit.module';
import { ValidationPipe } from './common/validation.pipe';
import { DatabaseModule } from './database/database.module';
import { ExportsModule } from './exports/exports.module';
import { Fetcher } from './fetcher/fetcher';
import { FriendsModule } from './friends/friends.module';
import { HealthModule } from './health/health.module';
import { ImportsModule } from './imports/imports.module';
import { LinksModule } from './links/links.module';
import { Mailer } from './mail/mailer';
import { MediaStore } from './media/media-store';
import { MediaModule } from './media/media.module';
import { MenusModule } from './menus/menus.module';
import { PlanningModule } from './planning/planning.module';
import { RecipesModule } from './recipes/recipes.module';
import type { Settings } from './settings/settings';
import { SyncModule } from './sync/sync.module';

/** What an entry point hands in: the settings, and everything that reaches outside. */
export interface ServerParts {
  settings: Settings;
  model: LanguageModel;
  /** Null if no mail server is set up. */
  mailer: Mailer | null;
  fetcher: Fetcher;
  mediaStore: MediaStore;
}

@Module({
  imports: [
    DatabaseModule,
    RateLimitModule,
    HealthModule,
    AuthModule,
    AccountModule,
    RecipesModule,
    CategoriesModule,
    MenusModule,
    SyncModule,
    MediaModule,
    FriendsModule,
    CommentsModule,
    AiModule,
    PlanningModule,
    LinksModule,
    ImportsModule,
    ExportsModule,
  ],
  providers: [
    GracefulShutdown,
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {
  static with({ settings, ...outside }: ServerParts): DynamicModule {
    const providers = [
      { provide: LanguageModel, useValue: outside.model },
      { provide: Mailer, useValue: outside.mailer },
      { provide: Fetcher, useValue: outside.fetcher },
      { provide: MediaStore, useValue: outside.mediaStore },
    ];
    return {
      module: AppModule,
      global: true,
      imports: [
        ConfigModule.forRoot({
          isGlobal: true,
          ignoreEnvFile: true,
          skipProcessEnv: true,
          load: [() => settings],
        }),
        LoggerModule.forRoot(loggingOptions(settings.LOG_LEVEL)),
        ScheduleModule.forRoot(),
      ],
      providers,
      exports: providers,
    };
  }
}
