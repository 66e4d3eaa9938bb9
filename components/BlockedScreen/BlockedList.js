import { useAccountStore } from "../../stores/account/accountStore";
import EmptyState from "../../ui/EmptyState";
import BlockedRow from "../shared/members/BlockedRow";
import PageList from "../shared/PageList";

function renderRow({ item }) {
  // The key keeps a failure from moving to the member who reuses the row.
  return <BlockedRow key={item.userId} member={item} />;
}

export default function BlockedList() {
  return (
    <PageList
      data={useAccountStore((account) => account.blocked)}
      keyExtractor={({ userId }) => userId}
      renderItem={renderRow}
      ListEmptyComponent={<EmptyState icon="ban" title="Nobody is blocked" />}
    />
  );
}
