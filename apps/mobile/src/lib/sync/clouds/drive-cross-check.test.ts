// Our Drive client and our Drive stand-in could share a misreading of the API. So the client also
// runs against a server written by others, and Google's own client runs against the stand-in.
import { drive as googleDrive } from "@googleapis/drive";
import { createDriveStandIn } from "@test/clouds/drive-stand-in";
import { FOLDER_CONTRACT } from "@test/clouds/folder-contract";
import { listenOnLoopback, serveDrive } from "@test/clouds/loopback";
import { createApp } from "google-drive-mock";

import { driveFolder, fetchDriveUser } from "./drive-folder";
import { createDriveHttp } from "./drive-http";

const TOKEN = "valid-token";

let server, http, folder;

function pointClientAt(started) {
  server = started;
  http = createDriveHttp(server.origin, { get: async () => TOKEN, discard: async () => {} });
  folder = driveFolder(http);
}

afterEach(() => server.close());

describe("our client against google-drive-mock", () => {
  beforeEach(async () => {
    pointClientAt(await listenOnLoopback(createApp()));
    await http({ method: "POST", path: "/debug/clear" });
  });

  // That server takes no request over 100 KB.
  const contract = FOLDER_CONTRACT.filter(([title]) => !title.includes("4 MB"));
  test.each(contract)("%s", (_, check) => check({ folder, elsewhere: driveFolder(http) }));

  test("the user is read", async () => {
    expect(await fetchDriveUser(http)).toEqual({
      emailAddress: "mock@example.com",
      permissionId: "mock-permission-id",
    });
  });
});

describe("Google's client against our stand-in", () => {
  let standIn, google, options;

  beforeEach(async () => {
    standIn = createDriveStandIn((token) => (token === TOKEN ? "first@example.com" : undefined));
    pointClientAt(await serveDrive(standIn));
    // An upload takes its address from the call's own options, so every call is given them.
    options = { rootUrl: server.origin, noProxy: ["127.0.0.1"], fetchImplementation: loopbackOnly };
    google = googleDrive({
      version: "v3",
      headers: { Authorization: `Bearer ${TOKEN}` },
      ...options,
    });
  });

  function loopbackOnly(url, init) {
    expect(new URL(url).origin).toBe(server.origin);
    return fetch(url, init);
  }

  /** What Drive would act on, with the random boundary and the parts' header style taken out. */
  function lastRequest() {
    const { method, url, headers, text } = standIn.requests.at(-1);
    const { pathname, searchParams } = new URL(url, server.origin);
    const [type, boundary] = headers["content-type"]?.split("; boundary=") ?? [];
    const body = text.replaceAll(boundary, "").replace(/^content-type: .*$/gim, "");
    return { method, pathname, query: Object.fromEntries(searchParams), type, body };
  }

  async function expectSameRequest(ours, theirs) {
    await ours();
    const sent = lastRequest();
    await theirs();
    expect(sent).toEqual(lastRequest());
  }

  test("an upload is the same request, and stores the same text", async () => {
    const file = {
      requestBody: { name: "a.json", parents: ["appDataFolder"] },
      media: { mimeType: "application/json", body: '"é🎂"' },
      fields: "id,name,size",
    };
    await expectSameRequest(
      () => folder.create("a.json", '"é🎂"'),
      () => google.files.create(file, options),
    );
    expect(standIn.texts("first@example.com")).toEqual(['"é🎂"', '"é🎂"']);
  });

  test("a list is the same request", () => {
    const fields = "nextPageToken,files(id,name,size)";
    return expectSameRequest(folder.list, () =>
      google.files.list({ spaces: "appDataFolder", fields, pageSize: 1000 }, options),
    );
  });

  test("a download is the same request", async () => {
    const file = await folder.create("a.json", "{}");
    await expectSameRequest(
      () => folder.read(file),
      () => google.files.get({ fileId: file.handle, alt: "media" }, options),
    );
  });

  test("a removal is the same request, and the second is a 404 that Google's client reads", async () => {
    const file = await folder.create("a.json", "{}");
    await expectSameRequest(
      () => folder.remove(file),
      () =>
        expect(google.files.delete({ fileId: file.handle }, options)).rejects.toMatchObject({
          status: 404,
          message: "Drive says notFound",
        }),
    );
  });

  test("asking for the user is the same request", () =>
    expectSameRequest(
      () => fetchDriveUser(http),
      () => google.about.get({ fields: "user(permissionId,emailAddress)" }, options),
    ));
});
