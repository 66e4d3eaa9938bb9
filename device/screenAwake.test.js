import { setScreenAwake } from "./screenAwake";

// As ExpoKeepAwakeManager.kt: the tags outlive the activity, and its window's flag doesn't.
const mockAndroid = { tags: new Set(), activity: null };
jest.mock("expo-keep-awake", () => ({
  async activateKeepAwakeAsync(tag) {
    const { tags, activity } = mockAndroid;
    if (!activity)
      throw new Error("The current activity is no longer available");
    if (tags.size === 0) activity.isAwake = true;
    tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    const { tags, activity } = mockAndroid;
    if (!activity)
      throw new Error("The current activity is no longer available");
    if (tags.delete(tag) && tags.size === 0) activity.isAwake = false;
  },
}));

beforeEach(() => {
  mockAndroid.tags.clear();
  mockAndroid.activity = { isAwake: false };
});

test("the screen stays awake after Android replaces the activity", async () => {
  await setScreenAwake(true);
  mockAndroid.activity = null;
  await setScreenAwake(false);
  mockAndroid.activity = { isAwake: false };
  await setScreenAwake(true);
  expect(mockAndroid.activity.isAwake).toBe(true);
});

test("the last of two quick changes holds", async () => {
  await Promise.all([setScreenAwake(true), setScreenAwake(false)]);
  expect(mockAndroid.activity.isAwake).toBe(false);
});
