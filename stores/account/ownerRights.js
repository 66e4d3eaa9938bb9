import { createLocalBilling } from "../../services/billing";
import { callApi } from "../api/callApi";
import { currentAccountId } from "./accountStore";
import { useMemberStore } from "./memberStore";

const billing = createLocalBilling(callApi);

function takeRight(ownerRight) {
  useMemberStore.setState({ ownerRight });
  return ownerRight;
}

/** By the server's word, so that a phone's wrong clock neither gives nor takes the right. */
export function selectHasActiveRight({ ownerRight }) {
  return ownerRight?.status === "active";
}

export function listProducts() {
  return billing.getProducts();
}

/**
 * `rightBefore` is the right as the member was shown it. If that already has a
 * purchase whose reply was lost, they mean another; if not, they mean the same.
 */
export async function buyRight(
  productId,
  rightBefore = useMemberStore.getState().ownerRight,
) {
  const offer = `${currentAccountId()} ${rightBefore?.expiresAt}`;
  return takeRight(await billing.purchase(productId, offer));
}

export async function restoreRight() {
  return takeRight(await billing.restore());
}

export async function checkRight() {
  return takeRight(await billing.status());
}
