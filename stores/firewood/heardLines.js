// The lines that this phone has shown its member, kept in the account store.
import { withHeard } from "../../rules/firewood/heardLines";
import { changeAccount } from "../account/accountStore";

/** Notes lines as heard, among all the `footprints` that could be (null if not known). */
export function markLinesHeard(ids, footprints) {
  changeAccount(({ heardLines, accountId }) => ({
    heardLines: withHeard(heardLines, ids, footprints, accountId),
  }));
}
