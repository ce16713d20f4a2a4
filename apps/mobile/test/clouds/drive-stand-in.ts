const PAGE_SIZE = 10;
const DEFAULT_FIELDS = ["kind", "id", "name", "mimeType"];

const json = (body, status = 200) => ({
  status,
  headers: { "Content-Type": "application/json; charset=UTF-8" },
  text: JSON.stringify(body),
});

/** An error in the shape that Drive documents. */
export function driveError(code, reason) {
  const message = `Drive says ${reason}`;
  return json({ error: { code, message, errors: [{ domain: "global", reason, message }] } }, code);
}

/**
 * The part of Drive v3 that the app uses, for tokens whose only scope is drive.appdata.
 * It is strict where Drive is: about spaces, parents and the fields that were asked for.
 */
export function createDriveStandIn(ownerOf) {
  let stored = [];
  let created = 0;

  function upload(owner, { headers, text }, query) {
    const [, boundary] = /^multipart\/related; boundary=(.+)$/.exec(headers["content-type"]) ?? [];
    const sections = `\r\n${text}`.split(`\r\n--${boundary}`);
    const whole = sections.length === 4 && sections[3].startsWith("--");
    if (query.get("uploadType") !== "multipart" || !whole) return driveError(400, "badContent");
    const [metadata, body] = sections
      .slice(1, 3)
      .map((part) => part.slice(part.indexOf("\r\n\r\n") + 4));
    const { name, parents } = JSON.parse(metadata);
    if (String(parents) !== "appDataFolder") return driveError(403, "insufficientPermissions");
    const file = { owner, id: `id-${(created += 1)}`, name, body };
    stored.push(file);
    return json(describeFile(file, query.get("fields")));
  }

  // Drive may cut a page short at any length, so the second page is always an empty one.
  function list(owner, query) {
    if (query.get("spaces") !== "appDataFolder") return driveError(403, "insufficientScopes");
    const fields = query.get("fields") ?? "nextPageToken";
    const pages = [];
    const own = stored.filter((file) => file.owner === owner);
    while (own.length > 0) pages.push(own.splice(0, PAGE_SIZE));
    if (pages.length > 1) pages.splice(1, 0, []);
    const index = Number(query.get("pageToken")?.replace("page+/=", "") ?? 0);
    const more = index + 1 < pages.length && fields.includes("nextPageToken");
    const fileFields = /files\((.*)\)/.exec(fields)?.[1];
    return json({
      files: (pages[index] ?? []).map((file) => describeFile(file, fileFields)),
      nextPageToken: more ? `page+/=${index + 1}` : undefined,
    });
  }

  function answer(request) {
    const owner = ownerOf(request.headers.authorization?.replace(/^Bearer /, ""));
    if (!owner) return driveError(401, "authError");
    const { pathname, searchParams: query } = new URL(request.url, "http://127.0.0.1");
    const route = `${request.method} ${pathname}`;

    if (route === "POST /upload/drive/v3/files") return upload(owner, request, query);
    if (route === "GET /drive/v3/files") return list(owner, query);
    if (route === "GET /drive/v3/about") {
      if (!query.has("fields")) return driveError(400, "required");
      return json({ user: { emailAddress: owner, permissionId: `id-of-${owner}` } });
    }
    const file = stored.find(
      (one) => one.owner === owner && pathname === `/drive/v3/files/${one.id}`,
    );
    if (!file) return driveError(404, "notFound");
    if (request.method === "DELETE") {
      stored = stored.filter((one) => one !== file);
      return { status: 204, headers: {}, text: "" };
    }
    if (query.get("alt") !== "media") return json(describeFile(file, query.get("fields")));
    return { ...json(null), text: file.body };
  }

  const drive = {
    /** Each request so far, as { method, url, headers, text }. */
    requests: [],
    /** Set to `(request) => answer` to answer in Drive's place. Undefined lets the request through. */
    intercept: undefined,
    texts: (owner) => stored.filter((file) => file.owner === owner).map(({ body }) => body),
    handle(request) {
      drive.requests.push(request);
      return drive.intercept?.(request) ?? answer(request);
    },
  };
  return drive;
}

function describeFile({ id, name, body }, fields) {
  const size = String(Buffer.byteLength(body));
  const all = { kind: "drive#file", id, name, mimeType: "application/json", size };
  return Object.fromEntries((fields?.split(",") ?? DEFAULT_FIELDS).map((key) => [key, all[key]]));
}
