/** What a word such as `colonia` or `avenida` says about the name that follows it. */
export type KindHint = 'street' | 'neighborhood' | 'borough' | 'station';

/** Inverts `{value: 'word word'}` into a map from each word to its value. */
function indexByWord<Value extends string>(
  wordsByValue: Record<Value, string>,
): Map<string, Value> {
  const entries = Object.entries(wordsByValue) as [Value, string][];
  return new Map(
    entries.flatMap(([value, words]) => words.split(' ').map((word) => [word, value] as const)),
  );
}

export const STOP_WORDS = new Set('de del la las el los en al y con bis casi cerca'.split(' '));

export const KIND_HINTS = indexByWord<KindHint>({
  street: 'calle avenida av ave avda calzada calz czda boulevard bulevar blvd esquina esq entre',
  neighborhood: 'colonia col fraccionamiento fracc frac',
  borough: 'alcaldia alc delegacion deleg municipio mpio',
  station: 'metro metrobus cablebus estacion',
});

export const ABBREVIATIONS = indexByWord({
  ampliacion: 'ampl amp',
  andador: 'and',
  barrio: 'bo',
  callejon: 'cjon',
  carretera: 'carr',
  cerrada: 'cda cerr',
  circuito: 'cto',
  ciudad: 'cd cdad',
  division: 'div',
  doctor: 'dr',
  ferrocarril: 'ffcc',
  francisco: 'fco',
  general: 'gral',
  gobernador: 'gob',
  guadalupe: 'gpe',
  hacienda: 'hda',
  ingeniero: 'ing',
  jardines: 'jard',
  licenciado: 'lic',
  maria: 'ma',
  norte: 'nte',
  nueva: 'nva',
  nuevo: 'nvo',
  oriente: 'ote',
  periferico: 'perif',
  poniente: 'pte',
  presidente: 'pdte',
  privada: 'priv',
  profesor: 'prof profr',
  prolongacion: 'prol prolong',
  pueblo: 'pblo',
  republica: 'rep',
  residencial: 'res resid',
  retorno: 'ret',
  san: 'sn',
  santa: 'sta',
  santo: 'sto',
  seccion: 'secc sec',
  unidad: 'uh',
});

export const NUMBER_WORDS = indexByWord({
  '1': 'uno primero primera primer',
  '2': 'dos segundo segunda ii',
  '3': 'tres tercero tercera tercer iii',
  '4': 'cuatro cuarto cuarta iv',
  '5': 'cinco quinto quinta',
  '6': 'seis sexto sexta vi',
  '7': 'siete septimo septima vii',
  '8': 'ocho octavo octava viii',
  '9': 'nueve noveno novena',
  '10': 'diez',
  '11': 'once',
  '12': 'doce',
  '13': 'trece',
  '14': 'catorce',
  '15': 'quince',
  '16': 'dieciseis',
  '17': 'diecisiete',
  '18': 'dieciocho',
  '19': 'diecinueve',
  '20': 'veinte',
});

/** Applied in order, these give one spelling to words that sound the same in Mexican Spanish. */
export const PHONETIC_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/v/g, 'b'],
  [/z|c(?=[ei])/g, 's'],
  [/qu|c(?!h)/g, 'k'],
  [/g(?=[ei])/g, 'j'],
  [/(?<!c)h(?=.)/g, ''],
  [/y/g, 'i'],
  [/([a-z])\1/g, '$1'],
];

/** Titles and generic words of official names, which people leave out. */
export const OPTIONAL_WORDS =
  'paseo general licenciado ingeniero profesor presidente gobernador pueblo barrio seccion unidad habitacional conjunto'.split(
    ' ',
  );

/** May follow the name of another city, as in `Guadalajara, Jal.`, but alone name nothing outside. */
export const CITY_QUALIFIERS =
  'centro guerrero hidalgo morelos ags b c coah chih gro gto hgo jal l mex mich mor n oax pue qro slp tlax ver yuc'.split(
    ' ',
  );
