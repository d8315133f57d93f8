import { buildDogCard, type MessageContent } from '../../domain/chat/message';
import type { Party } from '../../domain/party';
import { HOUR_MS, MINUTE_MS, type Instant } from '../../domain/time';
import { sendMessage, type ChatPair } from '../factories/messages';
import { uploadIllustration } from '../factories/photos';
import type { LocalServer } from '../server/localServer';
import type { PersonaUsers } from './personaUsers';

type SeedMessage = [sender: Party, content: Partial<MessageContent>];

const MESSAGE_INTERVAL_MS = 3 * MINUTE_MS;

/** Leaves the last message unread. */
async function seedConversation(
  server: LocalServer,
  pair: ChatPair,
  startAt: Instant,
  messages: SeedMessage[],
) {
  for (const [index, [sender, content]] of messages.entries()) {
    const sentAt = startAt + index * MESSAGE_INTERVAL_MS;
    await sendMessage(server, {
      ...pair,
      ...content,
      sender,
      sentAt,
      isRead: index < messages.length - 1,
    });
  }
}

export async function seedConversations(
  server: LocalServer,
  personas: PersonaUsers,
  now: Instant,
): Promise<void> {
  const { owner, twoDogOwner, host, walker } = personas;
  const url = await uploadIllustration(server, host.id, { kind: 'home', variant: 3 });

  await seedConversation(server, { owner, caregiver: host }, now - 3 * HOUR_MS, [
    [
      'owner',
      {
        body: '¡Hola, Mariana! Salgo de viaje el mes que entra. ¿Puedes recibir a Canela otra vez?',
      },
    ],
    ['caregiver', { body: '¡Claro! ¿Sigue con la misma medicina?' }],
    ...owner.dogs.map((dog): SeedMessage => ['owner', { dogCard: buildDogCard(dog) }]),
    ['caregiver', { body: 'Su tapete ya la espera.', photo: { url, width: 960, height: 720 } }],
  ]);
  await seedConversation(server, { owner: twoDogOwner, caregiver: host }, now - HOUR_MS, [
    [
      'owner',
      { body: 'Hola, te mandé una solicitud. Bruno es grande pero muy tranquilo, ¿hay problema?' },
    ],
  ]);
  await seedConversation(server, { owner, caregiver: walker }, now - 18 * MINUTE_MS, [
    ['caregiver', { body: 'Ya estoy abajo.' }],
    ['owner', { body: '¡Bajo con ella!' }],
    ['caregiver', { body: 'Vamos rumbo al Parque México 🐾' }],
  ]);
}
