// What a session is about. A subject is its name, and a session without one has null.
import * as v from "valibot";

import { textSchema } from "../input/text.js";

export const SUBJECT_LIMITS = { min: 1, max: 60 };

/** A subject's name as it is typed. */
export const SubjectSchema = textSchema("Subject", SUBJECT_LIMITS);

/** A session's subject, where blank text is none. */
export const SessionSubjectSchema = v.pipe(
  textSchema("Subject", { max: SUBJECT_LIMITS.max }),
  v.transform((name) => name || null),
);

/** The same for every way of typing one subject, and "" for none. */
export function subjectKey(name) {
  return (name ?? "")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\ufe0f/g, "")
    .replace(/\s+/g, " ")
    .trim();
}

/**
 * The session with a subject, or null for none. Only the subject's own edit
 * time moves, so its end and another device's changes rank as they did.
 */
export function withSubject(session, subject, now) {
  if ((session.subject ?? null) === subject) return session;
  const subjectEditedAt = Math.max(now, (session.subjectEditedAt ?? 0) + 1);
  return { ...session, subject, subjectEditedAt, syncedAt: null };
}

/** The session with its subject's new name. Choosing another subject for it, on any device, outranks that. */
export function withRenamedSubject(session, name) {
  return withSubject(session, name, session.subjectEditedAt ?? 0);
}

/** { subject, subjectEditedAt } of whichever version chose its subject later, both undefined if neither has. */
export function laterSubject(first, second) {
  const lead = (first.subjectEditedAt ?? 0) - (second.subjectEditedAt ?? 0);
  const isFirst = lead
    ? lead > 0
    : (first.subject ?? "") > (second.subject ?? "");
  const { subject, subjectEditedAt } = isFirst ? first : second;
  const none = subjectEditedAt ? null : undefined;
  return { subject: subject ?? none, subjectEditedAt };
}

/** Whether two versions agree on their subject, and on when it was chosen. */
export function hasSameSubject(first, second) {
  return (
    (first.subject ?? null) === (second.subject ?? null) &&
    first.subjectEditedAt === second.subjectEditedAt
  );
}

/** Another program may name a subject without dating it. Then it is as old as its version. */
export function withDatedSubject(session) {
  if (session.subject === undefined || session.subjectEditedAt) return session;
  return { ...session, subjectEditedAt: session.updatedAt };
}

/** An upload whose program sent back our edit time with another subject, dated as the edit that it is. */
export function withEchoedSubjectRedated(held, uploaded) {
  const isEcho =
    held?.subjectEditedAt &&
    held.subjectEditedAt === uploaded.subjectEditedAt &&
    uploaded.updatedAt > held.updatedAt;
  if (!isEcho) return uploaded;
  const asHeld = { ...uploaded, subject: held.subject };
  return withSubject(asHeld, uploaded.subject ?? null, uploaded.updatedAt);
}
