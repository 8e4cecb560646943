import { continents, getCountryDataList, languages, type ICountryData } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { npmPackage } from '../authors';
import type { Draft } from '../draft';
import { factEntry, listOf } from './entry';

const AUTHOR = npmPackage('countries-list', 'MIT');

// The data lists every place with an ISO code, and does not say which are countries.
const LEFT_OUT = 'AC AQ AX BQ BV CC CK CX EH GS HK HM IO MO MS NF NU SJ TA TF TK UM';
const TERRITORIES =
  'AI AS AW BL BM CW FK FO GF GG GI GL GP GU IM JE KY MF MP MQ NC PF PM PN PR RE SH SX TC VG VI WF YT';
const DISPUTED = 'PS TW XK';

const QUESTIONS = [
  'Where is @?',
  'What continent is @ in?',
  'What is the capital of @?',
  'What language do they speak in @?',
  'What is the currency of @?',
];

/** Where one city's name would mislead. */
const CAPITALS: Record<string, string> = {
  BO: 'The constitutional capital of Bolivia is Sucre, and its government sits in La Paz.',
  GQ: 'Malabo was long the capital of Equatorial Guinea, and Ciudad de la Paz was built to replace it.',
  IL: 'Israel names Jerusalem as its capital, though the city’s status is disputed.',
  LK: 'The capitals of Sri Lanka are Sri Jayawardenepura Kotte and Colombo.',
  NR: 'Nauru has no official capital, and its government sits in Yaren.',
  PS: 'Palestine names East Jerusalem as its capital, though the city’s status is disputed, and its government sits in Ramallah.',
  SZ: 'The capitals of Eswatini are Mbabane and Lobamba.',
  US: 'The capital of the United States is Washington, D.C.',
  ZA: 'The three capitals of South Africa are Pretoria, Cape Town and Bloemfontein.',
};

/** A place's name as it stands within a sentence: "Peru", "the Netherlands". */
export function inSentence(place: string): string {
  const needsThe =
    /^United|Republic|(?:Islands|Ocean)$|^(?:Bahamas|Gambia|Maldives|Netherlands|Philippines)$/;
  return needsThe.test(place) ? `the ${place}` : place;
}

function describe(country: ICountryData): string[] {
  const { name, iso2, capital } = country;
  const inText = inSentence(name);
  const kind = TERRITORIES.includes(iso2) ? 'territory' : 'country';
  // Denmark is listed in North America too, for Greenland, which has its own entry.
  const where = (iso2 !== 'DK' && country.continents) || [country.continent];
  const spoken = country.languages.map((code) => languages[code].name);
  return [
    `${inText === name ? '' : 'The '}**${name}** ${DISPUTED.includes(iso2) ? 'lies' : `is a ${kind}`} in ${listOf(where.map((code) => continents[code]))}.`,
    CAPITALS[iso2] ?? `The capital city of ${inText} is ${capital}.`,
    `The languages spoken in ${inText} include ${listOf(spoken)}.`,
    `The money, or currency, used there is the ${currencies[country.currency[0]!].name}.`,
  ];
}

export function countryEntries(): Draft[] {
  return getCountryDataList()
    .filter(({ iso2 }) => !LEFT_OUT.includes(iso2))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'))
    .map((country) =>
      factEntry(
        AUTHOR,
        {
          subject: 'social-studies',
          grade: '3-5',
          unit: 'Countries and territories by continent',
          title: country.name,
          otherNames: country.alias ?? [],
          questions: QUESTIONS.map((question) => question.replace('@', inSentence(country.name))),
        },
        describe(country),
      ),
    );
}
