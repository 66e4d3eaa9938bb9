import { useEffect, useEffectEvent, useState } from "react";

import { CLEARING, LANES } from "../../../constants/meadow";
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

function NewsWords({ news, myPlace, hasTail, onPress, ...bubble }) {
  const isWarm = news.kind === "sparks";
  // A spark's words would hide the animal that it flies to, if that is in the back row.
  const [isInFront] = useState(isWarm && myPlace?.y < LANES.back);
  return (
    <CommentBubble
      {...bubble}
      {...news}
      testID={`news-${news.kind}`}
      foot={isInFront ? CLEARING.bottom : NEWS_FOOT}
      hasTail={hasTail && !isInFront}
      isWarm={isWarm}
      onPress={() => onPress(news)}
    />
  );
}

/** The one bubble over the fire: the line of a `log` that has just landed, or the `news` being told. */
export default function FireWords({
  log,
  people,
  news,
  myPlace,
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
  return (
    news && (
      <NewsWords
        {...bubble}
        key={news.ids[0]}
        news={news}
        myPlace={myPlace}
        onPress={onPressNews}
      />
    )
  );
}
