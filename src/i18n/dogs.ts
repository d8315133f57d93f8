import { getAgeInMonths, MAX_DOGS_PER_OWNER, type Dog, type DogSize } from '../../domain/dog';
import type { Day } from '../../domain/time';
import { commonText } from './common';
import { formatCount } from './format';

const NO_BREAK_SPACE = '\u00a0';

function formatDogAge(ageInMonths: number): string {
  if (ageInMonths >= 12) return formatCount(Math.floor(ageInMonths / 12), 'año');
  return ageInMonths === 0 ? 'Menos de 1 mes' : formatCount(ageInMonths, 'mes', 'meses');
}

/** `Beagle · Chico · 4 años · 8.5 kg`, without the facts that are unknown. */
export function formatDogFacts(
  { breed, size, birthDate, weightKg }: Pick<Dog, 'breed' | 'size' | 'birthDate' | 'weightKg'>,
  today: Day,
): string {
  const age =
    birthDate && formatDogAge(getAgeInMonths(birthDate, today)).replaceAll(' ', NO_BREAK_SPACE);
  const weight = weightKg && `${weightKg}${NO_BREAK_SPACE}kg`;
  return [breed, commonText.dogSizes[size], age, weight].filter(Boolean).join(' · ');
}

/** Returns why an owner of `dogCount` dogs cannot add another, or null if they can. */
export function describeDogLimit(dogCount: number): string | null {
  if (dogCount < MAX_DOGS_PER_OWNER) return null;
  return `Puedes tener hasta ${MAX_DOGS_PER_OWNER} perros. Quita alguno para agregar otro.`;
}

export const dogsText = {
  listTitle: 'Mis perros',
  add: 'Agregar perro',
  empty: {
    title: 'Agrega tu primer perro',
    text: 'Con su nombre y su tamaño ya puedes buscar quién lo cuide y ver el precio total.',
  },
  takesMedication: 'Toma medicamento',
  editTitle: 'Editar perro',
  notFound: {
    title: 'No encontramos a este perro',
    text: 'Puede que ya lo hayas quitado de tu lista.',
    action: 'Ver mis perros',
  },
  saved: (name: string) => `Guardamos a ${name}.`,
  remove: {
    label: 'Quitar de mis perros',
    title: (name: string) => `¿Quitar a ${name}?`,
    message:
      'Saldrá de tu lista y ya no podrás editar sus cuidados. Sus reservas no se cancelan y conservan sus datos.',
    confirmLabel: 'Sí, quitar',
    done: (name: string) => `Quitamos a ${name} de tu lista.`,
  },
  form: {
    name: 'Nombre',
    size: 'Tamaño',
    sizeHint: 'El precio de cada servicio depende del tamaño.',
    sizeRanges: {
      small: 'Hasta 10 kg',
      medium: '10 a 25 kg',
      large: 'Más de 25 kg',
    } satisfies Record<DogSize, string>,
    breed: { label: 'Raza', placeholder: 'Ej. Mestizo' },
    birthDate: {
      label: 'Fecha de nacimiento',
      placeholder: 'día/mes/año',
      hint: 'Si no la sabes, escribe una aproximada.',
    },
    weightKg: { label: 'Peso en kilos', placeholder: 'Ej. 8.5' },
    medication: { label: 'Medicamentos', hint: 'Cuál, cuánto y a qué hora. Vacío si no toma.' },
    diet: { label: 'Dieta', hint: 'Qué come, cuánto y qué le hace daño.' },
    routine: { label: 'Rutina', hint: 'Paseos, siestas y dónde duerme.' },
    temperament: { label: 'Temperamento', hint: 'Cómo se lleva con otros perros y con niños.' },
    vaccines: { label: 'Vacunas', hint: 'Cuáles tiene y de cuándo son.' },
    vet: { label: 'Veterinario', hint: 'Nombre y teléfono.' },
    emergencyContact: {
      label: 'Contacto de emergencia',
      hint: 'A quién llamar si no contestas. Este contacto y el veterinario se comparten solo después de pagar.',
    },
  },
  sections: {
    details: { title: 'Raza, edad y peso', subtitle: 'Opcional' },
    care: { title: 'Cuidados', subtitle: 'Opcional: medicamentos, dieta, rutina y temperamento' },
    health: { title: 'Salud y emergencias', subtitle: 'Opcional: vacunas, veterinario y contacto' },
  },
};
