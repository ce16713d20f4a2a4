import * as z from "zod/mini";

import { createSignal, type Signal } from "@/lib/state/signal";
import type { Database } from "@/lib/storage/database";
import { readFlag, writeFlag } from "@/lib/storage/flags";
import { readSetting, writeSetting } from "@/lib/storage/settings-table";

import { dayPartsSchema, DEFAULT_DAY_PARTS, type DayPartSettings } from "./day-parts";

/** Choices that belong to this device and never sync. */
export interface Preferences {
  dayParts: DayPartSettings;
  groupBy: "time" | "tag";
  tabletSecondColumn: "todo" | "later";
  analyticsEnabled: boolean;
  onboardingDone: boolean;
  /** Only what is off is listed, so a new calendar or list is on. */
  disabledSourceIds: string[];
}

export interface PreferenceStore {
  values: Signal<Preferences>;
  /** Shows at once. If it can't be stored it is taken back, and the promise rejects. */
  set: <Key extends keyof Preferences>(key: Key, value: Preferences[Key]) => Promise<void>;
}

export async function openPreferences(database: Database): Promise<PreferenceStore> {
  const [
    dayParts,
    groupBy,
    tabletSecondColumn,
    analyticsEnabled,
    onboardingDone,
    disabledSourceIds,
  ] = await Promise.all([
    database.read((sql) => readSetting(sql, "dayParts", dayPartsSchema)),
    readFlag("groupBy", z.enum(["time", "tag"])),
    readFlag("tabletSecondColumn", z.enum(["todo", "later"])),
    readFlag("analyticsEnabled", z.boolean()),
    readFlag("onboardingDone", z.boolean()),
    readFlag("disabledSourceIds", z.array(z.string())),
  ]);

  const values = createSignal<Preferences>({
    dayParts: dayParts ?? DEFAULT_DAY_PARTS,
    groupBy: groupBy ?? "time",
    tabletSecondColumn: tabletSecondColumn ?? "later",
    analyticsEnabled: analyticsEnabled ?? true,
    onboardingDone: onboardingDone ?? false,
    disabledSourceIds: disabledSourceIds ?? [],
  });

  return {
    values,
    async set(key, value) {
      const previous = values.get()[key];
      values.set({ ...values.get(), [key]: value });
      try {
        await (key === "dayParts"
          ? database.transaction((sql) => writeSetting(sql, key, value))
          : writeFlag(key, value));
      } catch (error) {
        if (values.get()[key] === value) values.set({ ...values.get(), [key]: previous });
        throw error;
      }
    },
  };
}
