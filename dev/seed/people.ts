import { foldText } from '../../domain/text';
import { getCyclicItem, type Random } from '../random';
import { CENTRAL_NEIGHBORHOODS, generateAddress, OUTER_NEIGHBORHOODS } from './neighborhoods';
import { generateName } from './texts';

/** Four of every five people live in Benito Juárez or Cuauhtémoc. */
export function generatePerson(index: number, random: Random) {
  const name = generateName(index);
  const neighborhoods = index % 5 === 4 ? OUTER_NEIGHBORHOODS : CENTRAL_NEIGHBORHOODS;
  return {
    name,
    email: `${foldText(name).replace(' ', '.')}@example.com`,
    phone: `55 5555 ${String(index).padStart(4, '0')}`,
    home: generateAddress(getCyclicItem(neighborhoods, index), random),
    variant: index,
  };
}
