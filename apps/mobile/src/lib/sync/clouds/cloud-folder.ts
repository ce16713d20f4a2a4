/** Why a cloud could not do what was asked. */
export type CloudProblem =
  | "signed-out"
  | "needs-permission"
  | "unreachable"
  | "storage-full"
  | "rate-limited"
  | "not-found"
  | "refused";

/** The only error that a folder throws. */
export class CloudError extends Error {
  constructor(
    readonly problem: CloudProblem,
    /** How long the cloud asked us to wait. */
    readonly retryAfterMs?: number,
  ) {
    super(`Cloud: ${problem}`);
  }
}

export interface CloudFile {
  /** What the cloud addresses the file by. Names can repeat on Drive; handles never do. */
  handle: string;
  name: string;
  bytes: number;
}

/** One flat folder in the user's own cloud. Its files are written once and never change. */
export interface CloudFolder {
  /** Whether a file that is listed has reached the cloud. A picked folder can't tell. */
  confirmsUploads: boolean;
  /** Every file, or an error: never part of the list. */
  list: () => Promise<CloudFile[]>;
  read: (file: CloudFile) => Promise<string>;
  create: (name: string, text: string) => Promise<CloudFile>;
  /** Succeeds if the file is already gone. */
  remove: (file: CloudFile) => Promise<void>;
}

export type CloudAccount =
  /** `identity` is stable for one account or picked folder, and differs for another. */
  | { state: "ready"; identity: string; label: string; folder: CloudFolder }
  | { state: "not-connected" | "signed-out" | "needs-permission" | "unsupported" };

/** The cloud that this platform offers. */
export interface Cloud {
  kind: "icloud" | "drive" | "folder";
  /** Never prompts. Throws a CloudError when the state can't be learned right now. */
  account: () => Promise<CloudAccount>;
  /** Must follow a tap. Resolves to false if the user backed out. iCloud has none. */
  connect?: () => Promise<boolean>;
  /** Asks again for the same folder or account after "needs-permission". Must follow a tap. */
  renewPermission?: () => Promise<boolean>;
  disconnect?: () => Promise<void>;
}
