import { FEE_PERCENT } from '../../domain/price';

export const priceText = {
  subtotal: 'Subtotal',
  fee: `Tarifa de servicio (${FEE_PERCENT}%)`,
  total: 'Total',
};
