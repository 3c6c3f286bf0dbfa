type Address = Record<'unitLabel' | 'address1' | 'address2' | 'city' | 'postcode', string | null>;

export const fullAddress = ({ unitLabel, address1, address2, city, postcode }: Address) =>
  [unitLabel, address1, address2, city, postcode].filter(Boolean).join(', ');
