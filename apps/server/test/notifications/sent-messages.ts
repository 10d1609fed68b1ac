import ICAL from 'ical.js';
import { runDueJobs, runQueuedJobs } from '../../dev/run-due-jobs';

/** Runs the due jobs and lists the e-mails, optionally for one `recipient`, without sign-in codes. */
export async function deliverEmails(server, recipient?: string) {
  await runDueJobs(server);
  return server.inbox.listEmails(recipient).filter(({ subject }) => !/^\d{6} /.test(subject));
}

/** Like `deliverEmails`, with only the part of each subject that names the kind of message. */
export async function deliverEmailTitles(server, recipient) {
  return (await deliverEmails(server, recipient)).map(({ subject }) => subject.split(':')[0]);
}

/** Runs the due jobs and lists the pushes to `pushToken`. */
export async function deliverPushes(server, pushToken) {
  await runDueJobs(server);
  return server.pushSender.listPushes(pushToken);
}

export async function deliverPushTitles(server, pushToken) {
  return (await deliverPushes(server, pushToken)).map(({ title }) => title);
}

/** Runs the queue `attemptCount` times, without waiting for the backoff of a failed attempt. */
export async function attemptQueuedJobs(server, attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    await server.pool.query(
      'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
    );
    await runQueuedJobs(server);
  }
}

export function listCalendarEvents({ parsedMail }) {
  const calendar = new ICAL.Component(ICAL.parse(parsedMail.attachments[0].content.toString()));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary } = new ICAL.Event(component);
    return { uid, sequence, summary, status: component.getFirstPropertyValue('status') };
  });
}
