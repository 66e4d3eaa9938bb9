import { ActivityIndicator } from "react-native";

import { COLORS } from "../../../constants/colors";
import { useIsOffline } from "../../../hooks/shared/useIsOffline";
import { describeFailure } from "../../../hooks/shared/useRequest";
import Button from "../../../ui/Button";
import EmptyState from "../../../ui/EmptyState";

/** Why a query's list, such as "Camps", is missing or unfinished. Otherwise it shows `children`. */
export default function QueryState({ what, query, children = null }) {
  if (useIsOffline()) {
    return (
      <EmptyState
        icon="cloud-offline"
        title={`${what} need a connection`}
        message="They load by themselves when you are back online."
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={`${what} couldn’t be loaded`}
        message={describeFailure(query.error)}
      >
        <Button label="Try again" onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  if (!query.isLoading && !query.isFetchingNextPage) return children;
  return <ActivityIndicator aria-label="Loading" color={COLORS.focus} />;
}
