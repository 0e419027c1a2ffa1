export const SEGMENT_ICONS = { travel: 'truck', work: 'wrench', break: 'coffee' };

export const PAYMENT_METHOD_ICONS = {
  cash: 'cash',
  card: 'credit-card',
  transfer: 'bank',
  other: 'dots-horizontal',
};
