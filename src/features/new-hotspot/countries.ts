import { plainText } from '@/hotspot/input/typed-text';

/** ISO 3166 and 4217 codes, and the English name, which is what a router is told. */
const LIST = `AF AFN Afghanistan,AL ALL Albania,DZ DZD Algeria,AD EUR Andorra,AO AOA Angola,AG XCD Antigua and Barbuda,
AR ARS Argentina,AM AMD Armenia,AW AWG Aruba,AU AUD Australia,AT EUR Austria,AZ AZN Azerbaijan,BS BSD Bahamas,
BH BHD Bahrain,BD BDT Bangladesh,BB BBD Barbados,BY BYN Belarus,BE EUR Belgium,BZ BZD Belize,BJ XOF Benin,
BT BTN Bhutan,BO BOB Bolivia,BA BAM Bosnia and Herzegovina,BW BWP Botswana,BR BRL Brazil,BN BND Brunei Darussalam,
BG EUR Bulgaria,BF XOF Burkina Faso,BI BIF Burundi,KH KHR Cambodia,CM XAF Cameroon,CA CAD Canada,CV CVE Cape Verde,
CF XAF Central African Republic,TD XAF Chad,CL CLP Chile,CN CNY China,CO COP Colombia,KM KMF Comoros,CG XAF Congo,
CR CRC Costa Rica,CI XOF Cote d'Ivoire,HR EUR Croatia,CU CUP Cuba,CY EUR Cyprus,CZ CZK Czech Republic,
CD CDF Democratic Republic of the Congo,DK DKK Denmark,DJ DJF Djibouti,DM XCD Dominica,DO DOP Dominican Republic,
EC USD Ecuador,EG EGP Egypt,SV USD El Salvador,GQ XAF Equatorial Guinea,ER ERN Eritrea,EE EUR Estonia,
SZ SZL Eswatini,ET ETB Ethiopia,FJ FJD Fiji,FI EUR Finland,FR EUR France,GF EUR French Guiana,
PF XPF French Polynesia,GA XAF Gabon,GM GMD Gambia,GE GEL Georgia,DE EUR Germany,GH GHS Ghana,GR EUR Greece,
GD XCD Grenada,GP EUR Guadeloupe,GT GTQ Guatemala,GN GNF Guinea,GW XOF Guinea-Bissau,GY GYD Guyana,HT HTG Haiti,
HN HNL Honduras,HK HKD Hong Kong,HU HUF Hungary,IS ISK Iceland,IN INR India,ID IDR Indonesia,IR IRR Iran,IQ IQD Iraq,
IE EUR Ireland,IL ILS Israel,IT EUR Italy,JM JMD Jamaica,JP JPY Japan,JO JOD Jordan,KZ KZT Kazakhstan,KE KES Kenya,
KI AUD Kiribati,XK EUR Kosovo,KW KWD Kuwait,KG KGS Kyrgyzstan,LA LAK Laos,LV EUR Latvia,LB LBP Lebanon,
LS LSL Lesotho,LR LRD Liberia,LY LYD Libya,LI CHF Liechtenstein,LT EUR Lithuania,LU EUR Luxembourg,MO MOP Macau,
MG MGA Madagascar,MW MWK Malawi,MY MYR Malaysia,MV MVR Maldives,ML XOF Mali,MT EUR Malta,MH USD Marshall Islands,
MQ EUR Martinique,MR MRU Mauritania,MU MUR Mauritius,YT EUR Mayotte,MX MXN Mexico,FM USD Micronesia,MD MDL Moldova,
MC EUR Monaco,MN MNT Mongolia,ME EUR Montenegro,MA MAD Morocco,MZ MZN Mozambique,MM MMK Myanmar,NA NAD Namibia,
NR AUD Nauru,NP NPR Nepal,NL EUR Netherlands,NC XPF New Caledonia,NZ NZD New Zealand,NI NIO Nicaragua,NE XOF Niger,
NG NGN Nigeria,KP KPW North Korea,MK MKD North Macedonia,NO NOK Norway,OM OMR Oman,PK PKR Pakistan,PW USD Palau,
PS ILS Palestine,PA PAB Panama,PG PGK Papua New Guinea,PY PYG Paraguay,PE PEN Peru,PH PHP Philippines,PL PLN Poland,
PT EUR Portugal,PR USD Puerto Rico,QA QAR Qatar,RE EUR Reunion,RO RON Romania,RU RUB Russia,RW RWF Rwanda,
KN XCD Saint Kitts and Nevis,LC XCD Saint Lucia,VC XCD Saint Vincent and the Grenadines,WS WST Samoa,
SM EUR San Marino,ST STN Sao Tome and Principe,SA SAR Saudi Arabia,SN XOF Senegal,RS RSD Serbia,SC SCR Seychelles,
SL SLE Sierra Leone,SG SGD Singapore,SK EUR Slovakia,SI EUR Slovenia,SB SBD Solomon Islands,SO SOS Somalia,
ZA ZAR South Africa,KR KRW South Korea,SS SSP South Sudan,ES EUR Spain,LK LKR Sri Lanka,SD SDG Sudan,
SR SRD Suriname,SE SEK Sweden,CH CHF Switzerland,SY SYP Syria,TW TWD Taiwan,TJ TJS Tajikistan,TZ TZS Tanzania,
TH THB Thailand,TL USD Timor-Leste,TG XOF Togo,TO TOP Tonga,TT TTD Trinidad and Tobago,TN TND Tunisia,TR TRY Turkey,
TM TMT Turkmenistan,TV AUD Tuvalu,UG UGX Uganda,UA UAH Ukraine,AE AED United Arab Emirates,GB GBP United Kingdom,
US USD United States,UY UYU Uruguay,UZ UZS Uzbekistan,VU VUV Vanuatu,VE VES Venezuela,VN VND Viet Nam,YE YER Yemen,
ZM ZMW Zambia,ZW ZWG Zimbabwe`;

export interface Country {
  code: string;
  currency: string;
  name: string;
}

const COUNTRIES: Country[] = LIST.split(/,\s*/).map((entry) => ({
  code: entry.slice(0, 2),
  currency: entry.slice(3, 6),
  name: entry.slice(7),
}));

export const countryOf = (wanted: string | undefined): Country | undefined =>
  COUNTRIES.find(({ code }) => code === wanted);

/** Phones all over the world are set to these countries' languages, so their zone must agree. */
const ZONES: Partial<Record<string, RegExp>> = {
  US: /^America\/(New_York|Chicago|Denver|Phoenix|Los_Angeles)$/,
  GB: /London$/,
  FR: /Paris$/,
  ES: /Madrid$/,
  PT: /Lisbon$/,
  SA: /Riyadh$/,
  EG: /Cairo$/,
};

export function likelyCountry(languageTag: string, timeZone: string): Country | undefined {
  const region = /-([A-Z]{2})\b/.exec(languageTag)?.[1] ?? '';
  return ZONES[region]?.test(timeZone) === false ? undefined : countryOf(region);
}

const searchable = (text: string): string =>
  plainText(text)
    .normalize('NFD')
    .replace(/[^a-z]/g, '');

export const findCountries = (typed: string): Country[] =>
  COUNTRIES.filter(({ code, name }) =>
    [code, name].some((text) => searchable(text).includes(searchable(typed))),
  );
