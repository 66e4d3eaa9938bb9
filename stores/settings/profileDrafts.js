// What was typed for a profile field but isn't allowed, kept through a restart until it is put right.
import { changeAccount, useAccountStore } from "../account/accountStore";

/** A field's { text, problem, valueBefore, valueAfter }, or null. */
export function keptProfileDraft(name) {
  return useAccountStore.getState().profileDrafts[name] ?? null;
}

/** Null lets go of the field's draft. */
export function keepProfileDraft(name, draft) {
  if (!draft && !keptProfileDraft(name)) return;
  changeAccount(({ profileDrafts }) => ({
    profileDrafts: { ...profileDrafts, [name]: draft },
  }));
}

export function discardProfileDrafts() {
  changeAccount(() => ({ profileDrafts: {} }));
}
