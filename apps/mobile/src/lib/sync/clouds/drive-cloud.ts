import { readFlag, writeFlag } from "@/lib/storage/flags";

import { type Cloud, CloudError } from "./cloud-folder";
import { driveFolder, type DriveUser, driveUser, fetchDriveUser } from "./drive-folder";
import { createDriveHttp, type DriveHttp } from "./drive-http";
import { type DriveTokens, replyTo, unwrapReply } from "./native-modules";

const USER_FLAG = "driveUser";

/** The app folder of the Google account that the user connected. No token is ever stored. */
export function createDriveCloud(tokens: DriveTokens, origin: string): Cloud {
  const connectedUser = (): Promise<DriveUser | undefined> => readFlag(USER_FLAG, driveUser);

  function httpWith(nextToken: () => Promise<string | null>): DriveHttp {
    return createDriveHttp(origin, {
      async get() {
        const token = await nextToken();
        if (token === null) throw new CloudError("needs-permission");
        return token;
      },
      async discard(token) {
        unwrapReply(await replyTo(tokens.clearToken(token)));
      },
    });
  }

  /** Whose token it is comes from Drive itself, since the consent screen doesn't say. */
  async function askToConnect(email: string | null): Promise<boolean> {
    let backedOut = false;
    const http = httpWith(async () => {
      const token = unwrapReply(await replyTo(tokens.askForToken(email)));
      backedOut = token === null;
      return token;
    });
    try {
      await writeFlag(USER_FLAG, await fetchDriveUser(http));
      return true;
    } catch (error) {
      if (backedOut) return false;
      throw error;
    }
  }

  return {
    kind: "drive",

    async account() {
      if (!(await tokens.isAvailable())) return { state: "unsupported" };
      const user = await connectedUser();
      if (!user) return { state: "not-connected" };

      // Naming the account keeps the folder with this user, whatever else is on the phone.
      const { emailAddress, permissionId } = user;
      const reply = await replyTo(tokens.token(emailAddress));
      if (reply.problem === "signed-out") return { state: "signed-out" };
      if (unwrapReply(reply) === null) return { state: "needs-permission" };
      const http = httpWith(async () => unwrapReply(await replyTo(tokens.token(emailAddress))));
      return {
        state: "ready",
        identity: permissionId,
        label: emailAddress,
        folder: driveFolder(http),
      };
    },

    connect: () => askToConnect(null),

    renewPermission: async () => askToConnect((await connectedUser())?.emailAddress ?? null),

    // The grant belongs to the account, so revoking it would cut off the user's other devices too.
    disconnect: () => writeFlag(USER_FLAG, null),
  };
}
