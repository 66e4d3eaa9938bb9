// The sheet's own input lifts it above the keyboard.
export { BottomSheetTextInput as default } from "@gorhom/bottom-sheet";
