import { useEffect, useEffectEvent } from "react";

import { CLEARING } from "../../../constants/meadow";
import CommentBubble from "./CommentBubble";

// A live line keeps above the back row, which may be cheering. News stays nearer the fire.
const LOG_FOOT = CLEARING.top + 3;
const NEWS_FOOT = -26;

function LogWords({ log, author, onHeard, ...bubble }) {
  const noteHeard = useEffectEvent(() => onHeard?.(log));
  useEffect(() => void noteHeard(), []);
  return (
    <CommentBubble
      {...bubble}
      testID="log-bubble"
      members={author ? [author] : []}
      heading={author?.displayName}
      words={log.comment}
      foot={LOG_FOOT}
    />
  );
}

/** The one bubble over the fire: the line of a `log` that has just landed, or the `news` being told. */
export default function FireWords({
  log,
  people,
  news,
  onLogHeard,
  onPressNews,
  ...bubble
}) {
  if (log)
    return (
      <LogWords
        {...bubble}
        key={log.id}
        log={log}
        author={people.find(({ userId }) => userId === log.userId)}
        onHeard={onLogHeard}
      />
    );
  if (!news) return null;
  return (
    <CommentBubble
      {...bubble}
      {...news}
      key={news.ids[0]}
      testID={`news-${news.kind}`}
      foot={NEWS_FOOT}
      isWarm={news.kind === "sparks"}
      onPress={() => onPressNews(news)}
    />
  );
}
