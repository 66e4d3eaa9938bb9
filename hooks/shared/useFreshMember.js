import { useFocusEffect } from "@react-navigation/native";

import { ignoreApiError } from "../../stores/online/callApi";
import { refreshMember } from "../../stores/online/memberStore";

function refresh() {
  refreshMember().catch(ignoreApiError);
}

/** Asks the server about the member's camps and right whenever the page comes to the front. */
export function useFreshMember() {
  useFocusEffect(refresh);
}
