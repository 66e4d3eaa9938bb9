export const FAULT_WORDS = {
  icon: "warning",
  title: "This couldn’t be shown",
  message: "Your records are safe, and a running timer keeps its time.",
};
