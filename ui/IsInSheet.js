import { createContext } from "react";

export const IsInSheet = createContext(false);
