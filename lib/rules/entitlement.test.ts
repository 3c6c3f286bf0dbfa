import { nextSource } from './entitlement';

const MONTHLY = 'doorbook.pro.monthly';
const LIFETIME = 'doorbook.pro.lifetime';

test.each([
  ['a new subscription arrives', 'none', [MONTHLY], false, 'monthly'],
  ['a renewal keeps it', 'monthly', [MONTHLY], false, 'monthly'],
  ['a change of plan follows the store', 'yearly', [MONTHLY], false, 'monthly'],
  ['a lapse ends it', 'monthly', [], false, 'none'],
  ['a lapse ends it though the legacy receipt is unknown', 'monthly', [], null, 'none'],
  ['a refund ends lifetime', 'lifetime', [], false, 'none'],
  ['no answer keeps a subscription', 'yearly', null, null, 'yearly'],
  ['an unknown receipt keeps legacy', 'legacy', [], null, 'legacy'],
  ['lifetime outranks a subscription', 'monthly', [MONTHLY, LIFETIME], false, 'lifetime'],
  ['legacy outranks a subscription', 'monthly', [MONTHLY], true, 'legacy'],
  ['an unknown product grants nothing', 'none', ['other'], false, 'none'],
])('%s', (_, cached, ownedProductIds, isLegacyBuyer, expected) => {
  expect(nextSource(cached, { ownedProductIds, isLegacyBuyer })).toBe(expected);
});
