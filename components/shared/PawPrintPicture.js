import { SHEETS } from "../../assets/pictures/sheets";
import AnimalPicture from "./AnimalPicture";

export default function PawPrintPicture({ animal, size }) {
  return <AnimalPicture sheet={SHEETS.pawPrints} animal={animal} size={size} />;
}
