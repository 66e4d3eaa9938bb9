import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

// multiSet is atomic only on Android, so a change of several keys is staged
// first, and counts from the moment that this one key lists it.
const COMMIT_KEY = "staged";
const STAGE_PREFIX = "staged/";

let lastJob = Promise.resolve();
let mayBeMidCommit = true;

async function write(texts) {
  const entries = Object.entries(texts);
  const kept = entries.filter(([, text]) => text !== null);
  const removed = entries.filter(([, text]) => text === null);
  if (kept.length) await AsyncStorage.multiSet(kept);
  if (removed.length)
    await AsyncStorage.multiRemove(removed.map(([key]) => key));
}

async function read(keys) {
  return Object.fromEntries(
    keys.length ? await AsyncStorage.multiGet(keys) : [],
  );
}

async function finishCommit() {
  const commit = await AsyncStorage.getItem(COMMIT_KEY);
  if (commit) {
    const keys = JSON.parse(commit);
    const staged = await read(keys.map((key) => STAGE_PREFIX + key));
    await write(
      Object.fromEntries(keys.map((key) => [key, staged[STAGE_PREFIX + key]])),
    );
    await AsyncStorage.removeItem(COMMIT_KEY);
  }
  const leftovers = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(STAGE_PREFIX),
  );
  if (leftovers.length) await AsyncStorage.multiRemove(leftovers);
  mayBeMidCommit = false;
}

async function writeTogether(texts) {
  const keys = Object.keys(texts);
  if (keys.length <= 1) return write(texts);
  mayBeMidCommit = true;
  await write(
    Object.fromEntries(keys.map((key) => [STAGE_PREFIX + key, texts[key]])),
  );
  await AsyncStorage.setItem(COMMIT_KEY, JSON.stringify(keys));
  await finishCommit();
}

function inTurn(job) {
  const result = lastJob.then(() => mayBeMidCommit && finishCommit()).then(job);
  lastJob = result.catch(() => {});
  return result;
}

/** The text under each key, or null. */
export function readTexts(keys) {
  return inTurn(() => read(keys));
}

/**
 * Reads keys and writes what `change(texts)` returns (null removes a key): all
 * of it or none, with no other change in between.
 */
export function updateTexts(keys, change) {
  return inTurn(async () => writeTogether(change(await read(keys))));
}

/** Every stored key. */
export function listKeys() {
  return inTurn(() => AsyncStorage.getAllKeys());
}

/** Tells of keys that another copy of the app changed. A phone runs only one. */
export function onChangeElsewhere() {
  return () => {};
}

/** The longest text that can be read back. Android reads a value through a window of 2 MiB. */
export function mostTextLength() {
  return Platform.OS === "android" ? 2_090_000 : Infinity;
}

/** Whether the system leaves storage alone when it needs room. A phone always does. */
export async function isStorageKept() {
  return true;
}

/** Asks that it be left alone, and resolves with the answer. */
export const askToKeepStorage = isStorageKept;
