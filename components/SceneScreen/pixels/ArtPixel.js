import { createContext } from "react";

/** The points to one pixel of the art, for the parts that lie over it. */
export const ArtPixel = createContext(2);
