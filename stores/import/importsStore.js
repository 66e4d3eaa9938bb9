import { IMPORTS } from "../../rules/storage/importsDocument";
import { createStoredStore } from "../storage/createStoredStore";

export const storedImports = createStoredStore(IMPORTS);
export const useImportsStore = storedImports.useStore;
