// Opens an invitation's page from its link, and drops the link once that page has gone.
import { forgetLink, onLink } from "../../device/links";
import { readOpenedLink } from "../../rules/camps/invitation";
import { openPage, useNavigationStore } from "../navigation/navigationStore";

function hasInvitation({ pageStack }) {
  return pageStack?.routes.some(({ name }) => name === "Invitation");
}

/** Returns a function that stops it. */
export function followLinks() {
  const stops = [
    onLink((link) => {
      const invitation = readOpenedLink(link);
      if (invitation) openPage("Invitation", invitation);
    }),
    useNavigationStore.subscribe((state, last) => {
      if (hasInvitation(last) && !hasInvitation(state)) forgetLink();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
