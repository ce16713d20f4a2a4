import { CloudError, type CloudProblem } from "./cloud-folder";

/** The last three come only from CloudKit, and its adapter acts on them. */
export type NativeProblem = CloudProblem | "unsupported" | "no-zone" | "stale-token";

/** What a call into modules/private-cloud resolves to. */
export type NativeReply<T> =
  { value: T; problem?: undefined } | { problem: NativeProblem; retryAfterSeconds?: number };

export interface ZoneChanges {
  saved: { name: string; bytes: number }[];
  removed: string[];
  token: string;
  moreComing: boolean;
}

/** CloudKitZoneModule.swift. */
export interface CloudKitZone {
  userId: () => Promise<NativeReply<string>>;
  createZone: () => Promise<NativeReply<unknown>>;
  changes: (token: string | null) => Promise<NativeReply<ZoneChanges>>;
  read: (name: string) => Promise<NativeReply<string>>;
  /** The value is the size in bytes. */
  save: (name: string, text: string) => Promise<NativeReply<number>>;
  remove: (name: string) => Promise<NativeReply<unknown>>;
}

/** DriveTokensModule.kt. A null token means that the user has not consented. */
export interface DriveTokens {
  /** False on a phone without Google Play services. */
  isAvailable: () => Promise<boolean>;
  /** Never prompts. Play services caches the token, and renews it when it has expired. */
  token: (email: string) => Promise<NativeReply<string | null>>;
  /** Shows the consent screen if it is needed. Without an email, the user chooses the account. */
  askForToken: (email: string | null) => Promise<NativeReply<string | null>>;
  clearToken: (token: string) => Promise<NativeReply<unknown>>;
}

/** A native call only rejects for what its module didn't foresee, such as a lost activity. */
export function replyTo<T>(call: Promise<NativeReply<T>>): Promise<NativeReply<T>> {
  return call.catch(() => ({ problem: "refused" }));
}

/** The reply's value, or its problem thrown as a CloudError. */
export function unwrapReply<T>(reply: NativeReply<T>): T {
  if (reply.problem === undefined) return reply.value;
  const { problem, retryAfterSeconds } = reply;
  if (problem === "no-zone") throw new CloudError("not-found");
  if (problem === "unsupported" || problem === "stale-token") throw new CloudError("refused");
  throw new CloudError(problem, retryAfterSeconds && retryAfterSeconds * 1000);
}
