// A value for every declared field, unlike its default. The round-trip tests
// fail until a new field has one here.
import { tokyo } from "./sessions.js";

export const SAMPLE_SESSION_FIELDS = {
  id: "sample-session",
  userId: "sample-member",
  mode: "remaining",
  plannedMinutes: 45,
  breakMinutes: 7,
  timeZone: "Asia/Kathmandu",
  trimmedBreaks: [tokyo("09:50"), tokyo("09:55")],
  dayEndHour: 3,
  set: {
    place: 2,
    size: 3,
    longRestMinutes: 20,
    startsRests: true,
    startsSessions: true,
  },
  addedMinutes: 5,
  subject: "Café 数学 \ufffd",
  subjectEditedAt: tokyo("09:10"),
  origin: "imported",
  firstStartedAt: tokyo("09:05"),
  rest: { at: tokyo("10:00"), minutes: 7 },
  correctedAt: tokyo("09:10"),
  importedAt: tokyo("10:00"),
  updatedAt: tokyo("10:01"),
  deletedAt: tokyo("10:03"),
  restoredAt: tokyo("10:02"),
  syncedAt: tokyo("10:04"),
};

export const SAMPLE_PROFILE = {
  displayName: "Лиса🦊勉強",
  animal: "owl",
  scarf: "violet",
  bio: "Café studies",
  goalMinutes: 95,
  appearMode: "focus",
  dayEndHour: 4,
  subjectList: '[{"name":"Café 数学","isPutAway":true}]',
};

export const SAMPLE_SETTINGS = {
  setup: {
    mode: "countUp",
    focusMinutes: 50,
    breakMinutes: 10,
    setSize: 3,
    longRestMinutes: 20,
    startsRests: true,
    startsSessions: true,
  },
  suppliedPresets: [
    { id: "supplied-50", label: "Essay", focusMinutes: 50, breakMinutes: 10 },
  ],
  notifications: {
    sessionEnd: false,
    fireLit: false,
    goalReached: false,
    logReminder: false,
  },
  keepsScreenAwake: false,
  playsChime: false,
  playsAmbience: true,
  subject: "Maths",
};
