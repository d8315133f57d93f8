import { getCyclicItem } from '../random';

// Men's and women's names alternate, to match the portraits of even and odd variants.
const FIRST_NAMES = `Emiliano Sofía Rodrigo Ximena Andrés Valeria Mauricio Fernanda Javier Regina
  Héctor Daniela Iván Itzel Gerardo Paulina Óscar Renata Raúl Citlali Alonso Lucía Ernesto Jimena
  Bruno Carmen Pablo Natalia Saúl Montserrat Tomás Adriana Julián Karla`.split(/\s+/);

const SURNAMES = `García Mendoza Peña Vázquez Salinas Cruz Ibarra Navarro Rosales Aguilar Trejo
  Domínguez Fuentes Lozano Bautista Espinosa Zamora Quintero Juárez`.split(/\s+/);

const BIO_OPENINGS = [
  'Trabajo desde casa, así que tu perro tiene compañía casi todo el día.',
  'Estudié veterinaria en la UNAM y llevo cinco años cuidando perros de mis vecinos.',
  'Crecí con cuatro perros y no sé vivir sin uno cerca.',
  'Doy clases de música por las tardes y tengo las mañanas libres para el parque.',
  'Fui hogar temporal de un refugio durante años: por aquí han pasado más de treinta lomitos.',
  'Dejé la oficina hace poco y por fin tengo tiempo para lo que más me gusta.',
  'Hago ilustración en casa, con horarios tranquilos y mucho sillón disponible.',
  'Entreno perros con refuerzo positivo desde hace ocho años.',
  'Empecé cuidando al perro de mi hermana y ya conozco a media colonia por sus mascotas.',
  'Corro todas las mañanas y me encanta salir con perros que tienen pila de sobra.',
  'Tomé un curso de primeros auxilios caninos y me tomo muy en serio cada reserva.',
];

const BIO_DETAILS = [
  'Siempre salimos con correa, agua y bolsitas.',
  'Tengo mucha paciencia con los perros tímidos y con los viejitos.',
  'Respeto sus horarios de comida y de siesta al pie de la letra.',
  'Me llevo muy bien con cachorros, aunque todavía estén aprendiendo.',
  'Los paseos son sin prisa, con tiempo para olfatear cada árbol.',
  'Hay juegos de olfato, pelota y cepillado para quien se deje.',
  'Sé calmar a los que se asustan con los cohetes o con el tráfico.',
];

const BIO_CLOSINGS = [
  'Te mando muchas fotos para que estés en paz.',
  'Escríbeme y platicamos de su rutina.',
  'Si quieres, nos conocemos antes en el parque.',
  'Mándalo con su juguete favorito; del resto me encargo yo.',
  'Los apapachos van incluidos.',
];

export const CAREGIVER_REVIEWS = [
  { stars: 5, comment: 'Regresó feliz y con sueño. Nos mandó fotos todo el tiempo.' },
  { stars: 5, comment: 'Muy puntual y con muchísima paciencia. Ya es de la familia.' },
  { stars: 5, comment: 'Era la primera vez que dejaba a mi perro con alguien y me sentí en paz.' },
  { stars: 5, comment: 'Siguió todas las indicaciones al pie de la letra. Volveremos a reservar.' },
  { stars: 4, comment: 'Todo muy bien. Me habría gustado recibir un par de fotos más.' },
  { stars: 5, comment: 'Se nota que le encantan los perros. El mío ya no se quería despedir.' },
  { stars: 5, comment: 'Contesta rapidísimo y avisa de todo. Excelente.' },
  { stars: 5, comment: 'Mi perrita es muy miedosa y aun así agarró confianza enseguida.' },
  { stars: 5, comment: 'Nos sacó de un apuro con muy poca anticipación. Mil gracias.' },
  { stars: 5, comment: '' },
  { stars: 4, comment: 'Buen trato y mucho cariño. Empezamos unos minutos tarde.' },
];

export const OWNER_REVIEWS = [
  { stars: 5, comment: 'Un encanto de perro, y las indicaciones muy claras.' },
  { stars: 5, comment: 'Muy puntual. Cuando quieran, aquí los espero.' },
  { stars: 4, comment: 'Jala un poco la correa, pero es puro amor.' },
];

export function generateName(index: number): string {
  return `${getCyclicItem(FIRST_NAMES, index)} ${getCyclicItem(SURNAMES, index)}`;
}

/** The lists have coprime lengths, so no two seeded caregivers get the same bio. */
export function generateBio(index: number): string {
  return [BIO_OPENINGS, BIO_DETAILS, BIO_CLOSINGS]
    .map((sentences) => getCyclicItem(sentences, index))
    .join(' ');
}
