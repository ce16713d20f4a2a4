import * as z from "zod/mini";

import { CloudError, type CloudProblem } from "./cloud-folder";

export interface DriveCall {
  method: "GET" | "POST" | "DELETE";
  path: string;
  query?: Record<string, string>;
  body?: { type: string; text: string };
}

/** Resolves to the body of a successful answer, and throws a CloudError for any other. */
export type DriveHttp = (call: DriveCall) => Promise<string>;

export interface TokenSource {
  get: () => Promise<string>;
  /** Makes the next `get` fetch a new token. */
  discard: (token: string) => Promise<void>;
}

interface Answer {
  status: number;
  text: string;
  retryAfter: string | null;
}

const errorBody = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

/** Drive answers 403 to unrelated troubles, and only the reason tells them apart. */
const FORBIDDEN_REASONS: Record<string, CloudProblem> = {
  storageQuotaExceeded: "storage-full",
  rateLimitExceeded: "rate-limited",
  userRateLimitExceeded: "rate-limited",
  dailyLimitExceeded: "rate-limited",
  insufficientPermissions: "needs-permission",
};

export function createDriveHttp(origin: string, tokens: TokenSource): DriveHttp {
  async function attempt(call: DriveCall): Promise<Answer> {
    const token = await tokens.get();
    const answer = await send(origin, call, token);
    if (answer.status === 401) await tokens.discard(token);
    return answer;
  }

  return async (call) => {
    let answer = await attempt(call);
    if (answer.status === 401) answer = await attempt(call);
    if (answer.status >= 200 && answer.status < 300) return answer.text;
    const seconds = Number(answer.retryAfter);
    throw new CloudError(problemOf(answer), seconds > 0 ? seconds * 1000 : undefined);
  };
}

/** Undefined when the text isn't JSON of that shape, as when a proxy answers in Drive's place. */
export function parseBody<T>(text: string, schema: z.ZodMiniType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

async function send(origin: string, call: DriveCall, token: string): Promise<Answer> {
  const { method, path, query, body } = call;
  try {
    const response = await fetch(
      `${origin}${path}${query ? `?${new URLSearchParams(query)}` : ""}`,
      {
        method,
        headers: { Authorization: `Bearer ${token}`, ...(body && { "Content-Type": body.type }) },
        body: body?.text,
      },
    );
    const retryAfter = response.headers.get("Retry-After");
    return { status: response.status, text: await response.text(), retryAfter };
  } catch {
    throw new CloudError("unreachable");
  }
}

function problemOf({ status, text }: Answer): CloudProblem {
  if (status === 401) return "needs-permission";
  if (status === 404) return "not-found";
  if (status === 429) return "rate-limited";
  if (status === 408 || status >= 500) return "unreachable";
  const reason = parseBody(text, errorBody)?.error.errors[0]?.reason ?? "";
  return FORBIDDEN_REASONS[reason] ?? "refused";
}
