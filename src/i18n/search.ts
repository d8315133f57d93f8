export const searchText = {
  favorite: {
    add: (name?: string) => (name ? `Guardar a ${name} en favoritos` : 'Guardar en favoritos'),
    remove: (name?: string) => (name ? `Quitar a ${name} de favoritos` : 'Quitar de favoritos'),
    limitReached: (limit: number) => `Ya tienes ${limit} favoritos. Quita uno para guardar otro.`,
  },
};
