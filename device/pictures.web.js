/** Resolves when these pictures have been downloaded, or have failed to. */
export async function fetchPictures(sources) {
  await Promise.allSettled(
    sources.map(({ uri }) => Object.assign(new Image(), { src: uri }).decode()),
  );
}
