import type { CalendarDate, Instant, Role } from '@hoa/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { TaskPool } from './concurrency/task-pool';
import type { ConnectionPool } from './db/connection';
import type { Clock } from './interfaces/clock';
import type { FileStore } from './interfaces/file-store';
import type { Mailer } from './interfaces/mailer';
import type { PaymentProcessor } from './interfaces/payment-processor';
import type { PushSender } from './interfaces/push-sender';
import type { JobQueue } from './jobs/job-queue';

export interface Settings {
  /** The origin of this server in e-mailed links, without a trailing slash. */
  publicUrl: string;
  tokenSecret: string;
  accessTokenLifetimeSeconds: number;
  /** Attempts that one IP address may make at each rate-limited action per window. */
  attemptsPerAddress: number;
  /** The e-mails a day that the communities of one founder may send to people who are not members. */
  dailyEmailLimit: number;
  /** Replaces `dailyEmailLimit` for a community once one of its board members has verified their address. */
  verifiedDailyEmailLimit: number;
  /** What one user may upload in 24 hours, to all communities together. */
  dailyUploadLimitBytes: number;
  /** The total size of one community's files. */
  storageLimitBytes: number;
  /** Addresses or CIDR ranges of the reverse proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** The URL scheme of the app build that uses this server. */
  appUrlScheme: string;
  /** Who runs this server, as the privacy policy names them. */
  operatorName?: string;
  operatorEmail?: string;
  appStoreUrl?: string;
  playStoreUrl?: string;
  /** The Apple team id and the bundle identifier, joined by a dot. */
  iosAppId?: string;
  androidPackageName?: string;
  /** The SHA-256 fingerprints of the certificates that sign the Android app. */
  androidCertificateFingerprints?: string[];
}

/** Everything that an entry point constructs and passes to `createApp`. */
export interface Context extends ConnectionPool {
  settings: Settings;
  logger: FastifyBaseLogger;
  jobQueue: JobQueue;
  taskPool: TaskPool;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  /** Null on a server that takes no online payments. Call it through `getPaymentProcessor`. */
  paymentProcessor: PaymentProcessor | null;
  fileStore: FileStore;
}

/** The author and time of a change in one community. `userId` is null for a job. */
export interface Actor {
  communityId: string;
  userId: string | null;
  now: Instant;
  /** The date at `now` in the community's time zone. */
  today: CalendarDate;
  /** Aborts when a request's response has ended or its client has disconnected. */
  signal?: AbortSignal;
}

export interface AuthenticatedUser {
  userId: string;
  sessionId: string;
  /** True when the request has `EDITED_RETRY_HEADER`. */
  isEditedRetry?: boolean;
}

/** The caller of a `member` or `board` endpoint. */
export interface Member extends Actor, AuthenticatedUser {
  userId: string;
  membershipId: string;
  role: Role;
  communityName: string;
  timeZone: string;
  /** The open ownerships of which the caller is an owner. */
  ownershipIds: string[];
  /** The open ownerships of the units that the caller rents. */
  rentedOwnershipIds: string[];
  /** True when the caller rents a unit and owns none. */
  isTenant: boolean;
}
