import { useFocusEffect } from "@react-navigation/native";

import { refreshMember } from "../../stores/account/memberStore";
import { ignoreApiError } from "../../stores/api/ignoreApiError";

function refresh() {
  refreshMember().catch(ignoreApiError);
}

/** Asks the server about the member's camps and right whenever the page comes to the front. */
export function useFreshMember() {
  useFocusEffect(refresh);
}
