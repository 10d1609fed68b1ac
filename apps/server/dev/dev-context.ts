import type { ServerContext } from '../src/context';
import type { AdjustableClock } from './fakes/adjustable-clock';
import type { SmtpInbox } from './fakes/smtp-inbox';

/** The server context, with the controls of its stand-ins. */
export interface DevContext extends ServerContext {
  clock: AdjustableClock;
  inbox: SmtpInbox;
}
