import { showNow } from "../../device/notifier";
import { takeFireLevel, useFireStore } from "./fireStore";

jest.mock("../../device/notifier", () => ({
  showNow: jest.fn(async () => {}),
}));

const COLD = {
  fireLevel: 0,
  fireDate: "2027-01-12",
  logCount: 0,
  memberCount: 8,
};

function hear(logCount, userId) {
  const footprint = userId && {
    id: userId,
    userId,
    campId: "camp",
    displayName: userId,
    comment: "Done",
  };
  takeFireLevel({
    ...COLD,
    campId: "camp",
    fireLevel: logCount,
    logCount,
    footprint,
  });
}

test.each([
  ["with its level", () => {}],
  ["after its level", () => hear(1)],
])(
  "the first log says once that the fire is lit, when it comes %s",
  (_, hearEarlier) => {
    showNow.mockClear();
    useFireStore.setState({
      ...useFireStore.getInitialState(),
      campId: "camp",
      fire: COLD,
    });
    hearEarlier();
    hear(1, "Fern");
    hear(2, "Moss");
    expect(showNow.mock.calls.map(([text]) => text)).toEqual(["Fern: Done"]);
  },
);
