import IconTile from "./IconTile";
import Words from "./Words";

/** An icon, a title and a line beneath, for a centred column. */
export default function Headline({ icon, tone, kind, title, message }) {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Words kind={kind} isCentered>
        {title}
      </Words>
      {Boolean(message) && (
        <Words kind="small" isCentered>
          {message}
        </Words>
      )}
    </>
  );
}
