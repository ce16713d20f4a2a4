import AsyncStorage from "@react-native-async-storage/async-storage";
import type * as z from "zod/mini";

/** A small per-device value. Undefined when it is absent, or isn't what `schema` describes. */
export async function readFlag<T>(key: string, schema: z.ZodMiniType<T>): Promise<T | undefined> {
  const text = await AsyncStorage.getItem(`planner.${key}`);
  return text === null ? undefined : schema.safeParse(JSON.parse(text)).data;
}

export function writeFlag(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(`planner.${key}`, JSON.stringify(value));
}
