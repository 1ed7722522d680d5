import { buildWatch } from '@test/monitoring';

import { filterWatches } from '@/lib/watchlist/filter';

const WATCHES = [
  buildWatch({ company_number: '00102498', company_name: 'BP P.L.C.' }),
  buildWatch({ company_number: '13980021', company_name: "CAFÉ O'NEILL LTD" }),
  buildWatch({
    company_number: 'SC512044',
    company_name: 'LEITH CARGO LTD',
    status: { key: 'liquidation', label: 'Liquidation', tone: 'error' },
  }),
];

it.each([
  ['bp plc', ['00102498']],
  ['cafe o’neill', ['13980021']],
  ['  cargo  leith ', ['SC512044']],
  ['sc 5120', ['SC512044']],
  ['liquid', ['SC512044']],
  ['', ['00102498', '13980021', 'SC512044']],
  ['leith cafe', []],
])('matches %j', (query, expectedNumbers) => {
  const numbers = filterWatches(WATCHES, query).map((watch) => watch.company_number);

  expect(numbers).toEqual(expectedNumbers);
});
