/** The seeded people that the dev panel offers to sign in as. */
export const PERSONAS = {
  owner: {
    name: 'Ana López',
    email: 'ana@example.com',
    summary: 'Dueña de Canela, con un paseo en curso',
  },
  twoDogOwner: {
    name: 'Luis Hernández',
    email: 'luis@example.com',
    summary: 'Dueño de dos perros, con un pago pendiente',
  },
  host: {
    name: 'Mariana Ortega',
    email: 'mariana@example.com',
    summary: 'Cuidadora en Narvarte, con solicitudes',
  },
  walker: {
    name: 'Diego Ruiz',
    email: 'diego@example.com',
    summary: 'Pasea a Canela en la Condesa',
  },
  operator: {
    name: 'Olivia Paredes',
    email: 'olivia@example.com',
    summary: 'Operadora, con verificaciones por revisar',
  },
};
