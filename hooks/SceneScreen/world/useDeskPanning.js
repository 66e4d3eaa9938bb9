/** Phones pan by touch alone. */
export default function useDeskPanning() {
  return undefined;
}
