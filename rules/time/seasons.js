export const SEASONS = ["spring", "summer", "autumn", "winter"];

// The zones more than about ten degrees south of the equator, with their older
// names. Nearer to it a year has no winter, so either half will do.
const SOUTHERN_PLACES = {
  Africa:
    "Blantyre Gaborone Harare Johannesburg Lubumbashi Lusaka Maputo Maseru Mbabane Windhoek",
  America:
    "Argentina Asuncion Bahia Buenos_Aires Campo_Grande Catamarca Cordoba Coyhaique Cuiaba Jujuy La_Paz Lima Mendoza Montevideo Punta_Arenas Rosario Santiago Sao_Paulo",
  Atlantic: "South_Georgia St_Helena Stanley",
  Indian:
    "Antananarivo Christmas Cocos Comoro Kerguelen Mauritius Mayotte Reunion",
  Pacific:
    "Apia Auckland Chatham Easter Efate Fiji Gambier Niue Norfolk Noumea Pago_Pago Pitcairn Rarotonga Samoa Tahiti Tongatapu Wallis",
};
const SOUTHERN_REGIONS = ["Antarctica", "Australia", "Brazil", "Chile", "NZ"];

function isSouthern(timeZone) {
  const [region, place] = timeZone.split("/");
  return (
    SOUTHERN_REGIONS.includes(region) ||
    (Object.hasOwn(SOUTHERN_PLACES, region) &&
      SOUTHERN_PLACES[region].split(" ").includes(place))
  );
}

/** The season on a date (YYYY-MM-DD) in a zone. Each is three whole months, and spring begins in March or September. */
export function seasonOn(date, timeZone) {
  const month = Number(date.slice(5, 7));
  const monthsIntoSpring = (month + (isSouthern(timeZone) ? 3 : 9)) % 12;
  return SEASONS[Math.floor(monthsIntoSpring / 3)];
}
