import Button from "../../ui/Button";
import CardRow from "../../ui/CardRow";
import Problem from "../../ui/Problem";
import AnimalPortrait from "./AnimalPortrait";

const PORTRAIT_SIZE = 40;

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
      picture={<AnimalPortrait animal={member.animal} size={PORTRAIT_SIZE} />}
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
