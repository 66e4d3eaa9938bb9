// A bare element, since either library's Image would add to the first download.
export function StillPicture({ source, style }) {
  return (
    <img
      data-testid="meadow-still"
      alt=""
      src={source.uri}
      fetchPriority="high"
      style={{ ...style, imageRendering: "pixelated" }}
    />
  );
}

export function gradientStyle(gradient) {
  return { backgroundImage: gradient };
}
