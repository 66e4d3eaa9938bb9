import Button from "../../ui/Button";
import CardRow from "../../ui/CardRow";
import Problem from "../../ui/Problem";
import PortraitTile from "./PortraitTile";

/** A member with one `action`, such as "Ban", which runs a `request` of useRequest or `onPress`. */
export default function MemberRow({
  member,
  detail,
  action,
  request,
  isDisabled,
  onPress = request?.run,
}) {
  return (
    <CardRow
      picture={<PortraitTile animal={member.animal} />}
      title={member.displayName}
      detail={detail}
      actions={
        action && (
          <Button
            label={`${action} ${member.displayName}`}
            text={action}
            isBusy={request?.isBusy}
            isDisabled={isDisabled}
            onPress={onPress}
          />
        )
      }
    >
      <Problem>{request?.problem}</Problem>
    </CardRow>
  );
}
