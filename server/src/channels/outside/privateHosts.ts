import { perServer } from '../../platform/context';

/** The hosts that the operator lets users' addresses reach although they are not public HTTPS. */
export const privateHosts = perServer(({ settings }): readonly string[] =>
  (settings.environment.PRIVATE_HOSTS ?? '').split(/[\s,]+/).filter(Boolean),
);
