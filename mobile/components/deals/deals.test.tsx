import { act, screen, within } from 'expo-router/testing-library';

import { MARKET } from '@/testing/market';
import { MemoryApiClient } from '@/testing/memory-api-client';
import { passTime, renderApp } from '@/testing/render-app';
import { pricesIn, tap } from '@/testing/shopper';

const cards = () => screen.getAllByTestId('deal-card');
const cardOf = (name: RegExp) => cards().find((card) => within(card).queryByText(name))!;
const list = () => screen.UNSAFE_getByProps({ testID: 'deals-list' }).props;

const markdowns = (count: number, fromCents: number) => [
  {
    ...MARKET[0],
    offers: [],
    items: Array.from({ length: count }, (_, place) => ({
      id: `${place + 1}`,
      name: 'Harbor Cartridge',
      brand: null,
      category: 'Vape',
      size: '1g',
      priceCents: fromCents + place,
      originalPriceCents: 5000,
    })),
  },
];

test('deals start in rising price, with an offer that has none last', async () => {
  await renderApp({ url: '/deals' });
  expect(pricesIn()).toEqual(['$3.67', '$4.00', '$6.00', '$18.00', '$22.00']);
  expect(cards().at(-1)).toHaveTextContent(/First visit: 25% off your order/);
  expect(screen.getByText(/pre-tax\. Confirm on the store’s menu/)).toBeVisible();
});

test('acceptance 5: sorted by discount, cards fall in discount and those with none come last', async () => {
  await renderApp({ url: '/deals' });
  await tap('radio', 'Top discount');
  const badges = cards().map(
    (card) => within(card).getByText(/^(Sale|Multi-buy|BOGO|Happy hour)( · |$)/).props.children,
  );
  expect(badges).toEqual([
    'BOGO · save 50%',
    'Sale · save 37%',
    'Multi-buy · save 27%',
    'Sale · save 25%',
    'Happy hour · save 20%',
    'Sale',
  ]);
});

test('acceptance 6: a chip shows only its category, or the empty state', async () => {
  await renderApp({ url: '/deals' });
  await tap('radio', 'Edible');
  expect(cards()).toHaveLength(2);
  expect(cards()[0]).toHaveTextContent(/Gummies/);
  expect(cards()[1]).toHaveTextContent(/Chocolate/);

  await tap('radio', 'Concentrate');
  expect(screen.getByText('No deals in range today.')).toBeVisible();
  await tap('button', 'Widen to 25 mi');
  expect(pricesIn()).toEqual(['$30.00']);
});

test('acceptance 10: only the deal checked 40 hours ago may be outdated', async () => {
  await renderApp({ url: '/deals' });
  expect(screen.getAllByText('may be outdated')).toHaveLength(1);
  expect(cardOf(/Sour Compass/)).toHaveTextContent(/may be outdated/);
});

test('a card says what its deal comes to', async () => {
  await renderApp({ url: '/deals' });
  expect(cardOf(/Gummies/)).toHaveTextContent(
    /Multi-buy.*\$1\.84\/100mg.*\$3\.67each, with dealreg\. \$5\.00.*\+1 more/,
  );
  expect(cardOf(/Orchard Haze/)).toHaveTextContent(/Happy hour.*20% off · ends 11 AM/);
  expect(cardOf(/Lemon Drift/)).toHaveTextContent(/Lowest ever.*\$6 off · Usual price here.*Lantern Leaf/);
});

test('beside a deal’s price, "Lowest ever" names the single price that it is about', async () => {
  const api = new MemoryApiClient(MARKET);
  const { deals } = api;
  api.deals = async (request) => {
    const reply = await deals(request);
    return { ...reply, deals: reply.deals.map((deal) => ({ ...deal, lowestEver: true })) };
  };
  await renderApp({ url: '/deals', api });
  expect(cardOf(/Chocolate/)).toHaveTextContent(/Lowest ever without deal: \$12.*\$6\.00/);
  expect(cardOf(/Orchard Haze/)).toHaveTextContent(/Lowest ever without deal: \$5.*\$4\.00/);
  expect(within(cardOf(/Lemon Drift/)).getByText('Lowest ever')).toBeVisible();
});

test('a card opens its item under the same deal and chip, and an offer on no item opens its store', async () => {
  const app = await renderApp({ url: '/deals' });
  await tap('radio', 'Vape');
  await tap('button', /Lemon Drift/);
  expect(app.getSearchParams()).toEqual({ id: '105', deal: '105-sale', category: 'vape' });

  const reopened = await app.restart({ url: '/deals' });
  await tap('button', /First visit/);
  expect(reopened.getPathname()).toBe('/store/s1');
});

// Nothing has a size under Jest, so the list is always at its end and loads every page.
test('the end of the list loads the next page', async () => {
  const { api } = await renderApp({ url: '/deals', api: new MemoryApiClient(markdowns(70, 1000)) });
  await passTime(50);
  await passTime(50);
  expect([list().data.length, api.requests.length]).toEqual([70, 3]);
  expect(screen.getByText('That’s every deal in range.')).toBeVisible();
});

test('when the deals change under a paged list it reloads, and never mixes old prices with new', async () => {
  const api = new MemoryApiClient(markdowns(40, 1000));
  const { deals } = api;
  api.deals = jest
    .fn(deals)
    .mockImplementationOnce((request) => deals(request).finally(() => api.restock(markdowns(40, 2000))));
  await renderApp({ url: '/deals', api });
  await passTime(50);
  await passTime(50);

  expect(list().data.map(({ priceCents }) => priceCents)).toEqual(
    Array.from({ length: 40 }, (_, place) => 2000 + place),
  );
  expect(screen.queryByText('Can’t refresh')).toBeNull();
});

test('pulling down brings the new prices, also to a list saved before a restart', async () => {
  const app = await renderApp({ url: '/deals' });
  await app.restart({ url: '/deals' });
  app.api.restock(markdowns(2, 2000));

  act(() => void list().refreshControl.props.onRefresh());
  await passTime(50);
  expect(pricesIn()).toEqual(['$20.00', '$20.01']);
});

test('with no location, Deals asks for one', async () => {
  const app = await renderApp({ url: '/deals', settings: { zip: null, lat: null, lng: null } });
  await tap('button', 'Choose a location');
  expect([app.getPathname(), app.api.requests]).toEqual(['/location', []]);
});
