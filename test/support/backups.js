// Backups for tests and benchmarks.
import { toExchangedSession } from "../../rules/sessions/sessionExchange.js";

/** A backup of sessions with only the required fields, as another program would write it. */
export function plainBackup(sessions, { profile, ...fields } = {}) {
  const exchanged = sessions.map(toExchangedSession);
  return {
    format: "focus-camp",
    version: 1,
    exportedAt: "2027-01-12T12:00:00+09:00",
    profiles: [
      {
        id: "profile-1",
        displayName: "Лиса🦊勉強",
        animal: "fox",
        bio: "",
        goalMinutes: 60,
        appearMode: "always",
        createdAt: "2026-01-01T00:00:00Z",
        ...profile,
      },
    ],
    sessions: exchanged.map(
      ({ id, userId, mode, plannedMinutes, startedAt, endedAt, state }) => ({
        ...{ id, userId, mode, plannedMinutes, startedAt, endedAt, state },
        syncedAt: null,
      }),
    ),
    events: exchanged.flatMap(({ events }) => events),
    presets: [],
    ...fields,
  };
}
