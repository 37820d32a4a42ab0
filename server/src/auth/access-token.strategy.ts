import { createSecretKey } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import type { Caller } from '../common/caller.decorator';
import type { Settings } from '../settings/settings';

export interface AccessClaims {
  sub: string;
  sid: string;
}

/** Checks the signature. Whether the sign-in is still live is checked as its transaction opens. */
@Injectable()
export class AccessTokenStrategy extends PassportStrategy(Strategy) {
  constructor(config: ConfigService<Settings, true>) {
    const key = createSecretKey(
      config.get('JWT_SECRET', { infer: true }),
      'utf8',
    );
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      algorithms: ['HS256'],
      // jsonwebtoken verifies some forty times faster with a KeyObject, which these typings lack.
      secretOrKey: key as unknown as Buffer,
    });
  }

  validate({ sub, sid }: AccessClaims): Caller | null {
    return sub && sid ? { userId: sub, sessionId: sid } : null;
  }
}
