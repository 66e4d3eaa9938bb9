import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

// Loaded ahead, so that compiling them isn't counted in a test's time.
import "./AfterFirstFrame";
import "./screens/PrivacyScreen";
import "./screens/TimerSetupSheet";
import App from "./App";
import {
  closePagesAndSheets,
  openPage,
  openSheet,
} from "./stores/navigation/navigationStore";
import { finish } from "./stores/timer/timerStore";

const mockBroken = new Set();

function mockBreakable(path, name) {
  const real = jest.requireActual(path);
  return {
    ...real,
    __esModule: true,
    default: function Breakable(props) {
      if (mockBroken.has(name)) throw new Error(`The ${name} broke`);
      return <real.default {...props} />;
    },
  };
}

jest.mock("./components/SceneScreen/world/World", () =>
  mockBreakable("./components/SceneScreen/world/World", "world"),
);
jest.mock("./components/SceneScreen/Dial", () =>
  mockBreakable("./components/SceneScreen/Dial", "dial"),
);
jest.mock("./screens/PrivacyScreen", () =>
  mockBreakable("./screens/PrivacyScreen", "page"),
);
jest.mock("./ui/Page", () => mockBreakable("./ui/Page", "frame of pages"));
jest.mock("./screens/TimerSetupSheet", () =>
  mockBreakable("./screens/TimerSetupSheet", "sheet"),
);
jest.mock("./device/fonts", () => ({ loadFonts: async () => {} }));
// The package's mock leaves out the handle, which holds Close.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  default: ({ handleComponent: Handle, children }) => (
    <>
      <Handle />
      {children}
    </>
  ),
}));

const MISSING = /Part of the app couldn’t be shown/;
const BROKEN = "This couldn’t be shown";

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (name) => screen.queryByRole("button", { name });

async function after(action) {
  await act(async () => action());
  await pass(1000);
}

const tap = (name) =>
  after(() => fireEvent.press(screen.getByRole("button", { name })));

async function mount() {
  render(<App />);
  await pass(1000);
  await pass(1000);
}

/** As when the font size changes on Android: React starts again, and the stores don't. */
async function recreateActivity() {
  screen.unmount();
  await mount();
}

async function expectWorkingTimer() {
  await tap(/^Start/);
  expect(button("Break")).toBeOnTheScreen();
}

jest.useFakeTimers();
const logError = console.error;
beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation((...parts) => {
    if (!/The .+ broke/.test(parts.join())) logError(...parts);
  });
  useSafeAreaFrame.mockReturnValue({ x: 0, y: 0, width: 390, height: 844 });
});
afterEach(async () => {
  mockBroken.clear();
  await after(() => {
    finish();
    closePagesAndSheets();
  });
});

test("a recreated activity shows the page that was open, and leaving it frees the Scene", async () => {
  await mount();
  await after(() => openPage("Privacy"));
  await recreateActivity();
  expect(screen.getByRole("heading", { name: "Privacy" })).toBeOnTheScreen();
  await tap("Go back");
  await expectWorkingTimer();
});

test("a recreated activity keeps the open sheet and the running session", async () => {
  await mount();
  await tap(/^Start/);
  await tap("Timer setup");
  await recreateActivity();
  await tap("Close");
  const digits = () => screen.getByTestId("timer-digits").props.children;
  const before = digits();
  await pass(2000);
  expect(digits()).not.toBe(before);
});

test("a broken World leaves the still and the timer, and can be retried", async () => {
  mockBroken.add("world");
  await mount();
  await expectWorkingTimer();
  await tap("Retry");
  await pass(5000);
  const still = () =>
    screen.queryByTestId("meadow-still", { includeHiddenElements: true });
  expect(screen.getByText(MISSING)).toBeOnTheScreen();
  expect(still()).not.toBeNull();
  mockBroken.clear();
  await tap("Retry");
  await pass(5000);
  expect(screen.queryByText(MISSING)).toBeNull();
  expect(still()).toBeNull();
});

test.each([
  ["page", () => openPage("Privacy"), "Go back"],
  ["sheet", () => openSheet("TimerSetup"), "Close"],
])(
  "a broken %s says so, and can be left or retried",
  async (part, open, leave) => {
    mockBroken.add(part);
    await mount();
    await after(open);
    expect(screen.getByText(BROKEN)).toBeOnTheScreen();
    await tap(leave);
    await expectWorkingTimer();
    await after(open);
    mockBroken.clear();
    await tap("Try again");
    expect(screen.queryByText(BROKEN)).toBeNull();
    expect(button(leave)).toBeOnTheScreen();
  },
);

test("if even the page that says so breaks, the Scene comes back and says it", async () => {
  mockBroken.add("frame of pages");
  await mount();
  await after(() => openPage("Privacy"));
  expect(screen.getByText(MISSING)).toBeOnTheScreen();
  await expectWorkingTimer();
  mockBroken.clear();
  await tap("Retry");
  await after(() => openPage("Privacy"));
  expect(screen.getByRole("heading", { name: "Privacy" })).toBeOnTheScreen();
});

test("a broken dial can be retried, with its session still running", async () => {
  await mount();
  await tap(/^Start/);
  mockBroken.add("dial");
  await recreateActivity();
  mockBroken.clear();
  await tap("Try again");
  expect(button("Break")).toBeOnTheScreen();
});

test("in the smallest split screen the Scene scrolls, and Start is in it", async () => {
  useSafeAreaFrame.mockReturnValue({ x: 0, y: 0, width: 390, height: 240 });
  await mount();
  const window = screen.getByTestId("scene-window");
  expect(window.props.scrollEnabled).toBe(true);
  expect(window).toContainElement(button(/^Start/));
});

test("the digits' line is no lower than their font's, which iOS wouldn't centre", async () => {
  await mount();
  const { fontSize, lineHeight } = StyleSheet.flatten(
    screen.getByTestId("timer-digits").props.style,
  );
  expect(lineHeight).toBeGreaterThanOrEqual(fontSize * 1.07);
});
