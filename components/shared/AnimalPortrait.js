import { SHEETS } from "../../assets/pictures/sheets";
import AnimalPicture from "./AnimalPicture";

export default function AnimalPortrait({ animal, size }) {
  return <AnimalPicture sheet={SHEETS.portraits} animal={animal} size={size} />;
}
