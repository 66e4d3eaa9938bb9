import { mayShare } from "../../rules/camps/invitation";
import { useAccountStore } from "../../stores/account/accountStore";
import { openPage } from "../../stores/navigation/navigationStore";
import Button from "../../ui/Button";

/** Shows nothing unless the member may share this camp, or the one that they are in. */
export default function ShareCampButton({ camp: named, ...props }) {
  const userId = useAccountStore(({ accountId }) => accountId);
  const current = useAccountStore(({ camp }) => camp);
  const camp = named ?? current;
  const status = camp?.id === current?.id ? "active" : undefined;
  if (!userId || !mayShare({ camp, userId, status })) return null;
  return (
    <Button
      label="Share camp"
      icon="share-social-outline"
      onPress={() => openPage("ShareCamp", { campId: camp.id })}
      {...props}
    />
  );
}
