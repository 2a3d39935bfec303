import type { IncomingMessage } from 'node:http';
import type { ServiceContext } from '../dependencies.ts';
import { AppError } from '../errors.ts';
import { authenticateSession, type VendorSession } from '../modules/auth/service.ts';
import { authenticateHero, type HeroCaller } from '../modules/heroes/service.ts';

/** What a handler receives as `caller`, for each value of a route's `auth`. */
export interface CallerByAuthKind {
  none: null;
  vendor: VendorSession;
  hero: HeroCaller;
}

export type AuthKind = keyof CallerByAuthKind;

type Authenticator<Caller> = (context: ServiceContext, request: IncomingMessage) => Promise<Caller>;

export function readBearerToken(request: IncomingMessage): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new AppError('unauthorized');
  return token;
}

export const AUTHENTICATORS: { [Kind in AuthKind]: Authenticator<CallerByAuthKind[Kind]> } = {
  none: () => Promise.resolve(null),
  vendor: (context, request) => authenticateSession(context, readBearerToken(request)),
  hero: (context, request) => authenticateHero(context, readBearerToken(request)),
};
