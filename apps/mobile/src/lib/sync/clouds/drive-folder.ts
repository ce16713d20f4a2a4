import * as z from "zod/mini";

import { CloudError, type CloudFile, type CloudFolder } from "./cloud-folder";
import { type DriveCall, type DriveHttp, parseBody } from "./drive-http";

const APP_FOLDER = "appDataFolder";
const FILE_FIELDS = "id,name,size";

/** Drive writes 64-bit numbers as strings, and gives a folder no size. */
const driveFile = z.object({ id: z.string(), name: z.string(), size: z.optional(z.string()) });
const filePage = z.object({ files: z.array(driveFile), nextPageToken: z.optional(z.string()) });
export const driveUser = z.object({ permissionId: z.string(), emailAddress: z.string() });

export type DriveUser = z.infer<typeof driveUser>;

/** Whose Drive the token opens. `permissionId` stays the same if the address changes. */
export async function fetchDriveUser(http: DriveHttp): Promise<DriveUser> {
  const query = { fields: "user(permissionId,emailAddress)" };
  const call: DriveCall = { method: "GET", path: "/drive/v3/about", query };
  return (await fetchJson(http, call, z.object({ user: driveUser }))).user;
}

/** The hidden folder that Google Drive keeps for this app alone. */
export function driveFolder(http: DriveHttp): CloudFolder {
  return {
    confirmsUploads: true,

    async list() {
      // By id, since a file can show on two pages when the folder changes between them.
      const files = new Map<string, CloudFile>();
      let pageToken: string | undefined;
      do {
        const query = {
          spaces: APP_FOLDER,
          fields: `nextPageToken,files(${FILE_FIELDS})`,
          pageSize: "1000",
          ...(pageToken && { pageToken }),
        };
        const call: DriveCall = { method: "GET", path: "/drive/v3/files", query };
        const page = await fetchJson(http, call, filePage);
        for (const file of page.files) files.set(file.id, toCloudFile(file));
        pageToken = page.nextPageToken;
      } while (pageToken);
      return [...files.values()];
    },

    read(file) {
      return http({ method: "GET", path: pathOf(file), query: { alt: "media" } });
    },

    async create(name, text) {
      const call: DriveCall = {
        method: "POST",
        path: "/upload/drive/v3/files",
        query: { uploadType: "multipart", fields: FILE_FIELDS },
        body: multipart([JSON.stringify({ name, parents: [APP_FOLDER] }), text]),
      };
      return toCloudFile(await fetchJson(http, call, driveFile));
    },

    async remove(file) {
      await http({ method: "DELETE", path: pathOf(file) }).catch((error: CloudError) => {
        if (error.problem !== "not-found") throw error;
      });
    },
  };
}

async function fetchJson<T>(
  http: DriveHttp,
  call: DriveCall,
  schema: z.ZodMiniType<T>,
): Promise<T> {
  const body = parseBody(await http(call), schema);
  if (body === undefined) throw new CloudError("unreachable");
  return body;
}

function toCloudFile({ id, name, size }: z.infer<typeof driveFile>): CloudFile {
  return { handle: id, name, bytes: Number(size ?? 0) };
}

function pathOf(file: CloudFile): string {
  return `/drive/v3/files/${encodeURIComponent(file.handle)}`;
}

/** The boundary is random, so that no task's text can end a part early. */
function multipart(parts: string[]): DriveCall["body"] {
  const boundary = `part-${Math.random().toString(36).slice(2)}`;
  const opening = `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n`;
  return {
    type: `multipart/related; boundary=${boundary}`,
    text: `${parts.map((part) => `${opening}${part}\r\n`).join("")}--${boundary}--`,
  };
}
