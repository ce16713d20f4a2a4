import * as stamp from "@/lib/storage/stamp";
import { simulate } from "@test/sync/simulation";

import * as compaction from "./compaction";
import * as ledger from "./ledger";

const seeds = (count) => Array.from({ length: count }, (_, index) => index + 1);

afterEach(() => jest.restoreAllMocks());

test.each(seeds(16))(
  "under random faults, devices agree and lose nothing (seed %i)",
  async (seed) => {
    expect((await simulate(seed)).complaints).toEqual([]);
  },
);

const { nextStamp } = stamp;
const { filesToRemove } = compaction;

function stampWithWallClock() {
  jest.spyOn(stamp, "nextStamp").mockImplementation((previous, mark) => ({
    ...nextStamp(previous, mark),
    updatedAt: stamp.toInstant(mark.at),
  }));
}

function neverQueueAgain() {
  jest
    .spyOn(ledger, "forgetFile")
    .mockImplementation((records, file) =>
      records.write("sync", ({ sql }) => ledger.writeNote(sql, { ...file, state: "unfinished" })),
    );
}

function removeWithoutWaiting() {
  jest
    .spyOn(compaction, "filesToRemove")
    .mockImplementation((listed, _, now) => filesToRemove(listed, true, now));
}

test.each([
  ["stamps are the plain wall clock", stampWithWallClock, /^sequential edits gave/],
  ["a record once pushed is never queued again", neverQueueAgain, /^devices differ/],
  ["files go before their replacement is uploaded", removeWithoutWaiting, /^removed the cloud's/],
])("the simulation fails if %s", async (_, breakRule, complaint) => {
  breakRule();
  const complaints = [];
  for (const seed of seeds(24)) {
    complaints.push(...(await simulate(seed)).complaints);
    if (complaints.some((text) => complaint.test(text))) break;
  }
  expect(complaints).toContainEqual(expect.stringMatching(complaint));
});
