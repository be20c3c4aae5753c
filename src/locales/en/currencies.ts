export const currencies = {
  title: 'Currencies',
  missing: 'Leaves out %{codes}: no rate yet.',
  enterRate: 'Enter rate',
  flip: 'Type the rate the other way round',
  rateLabel: '1 %{code} in %{base}',
};
