import type { Email, Mailer } from '../../src/interfaces/mailer';

export interface RecordingMailer extends Mailer {
  sentEmails: Email[];
}

export function createRecordingMailer(): RecordingMailer {
  const sentEmails: Email[] = [];
  return {
    sentEmails,
    sendEmail(email) {
      sentEmails.push(email);
      return Promise.resolve();
    },
  };
}
