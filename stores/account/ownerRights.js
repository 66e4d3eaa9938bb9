import { createLocalBilling } from "../../services/billing";
import { callApi } from "../api/callApi";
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

export async function buyRight(productId) {
  return takeRight(await billing.purchase(productId));
}

export async function restoreRight() {
  return takeRight(await billing.restore());
}

export async function checkRight() {
  return takeRight(await billing.status());
}
