import { callLink, emailLink, textLink } from './contact-links';

test.each([
  ['(202) 555-0100', 'tel:2025550100'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['202.555.0100 ext. 12', 'tel:2025550100'],
  ['\u202a+1 202‑555‑0100\u202c', 'tel:+12025550100'],
  ['0100?body=x', 'tel:0100'],
])('%p is dialled as %s', (phone, link) => {
  expect(callLink(phone)).toBe(link);
});

test.each([
  ['ios', 'sms:0100&body=A%20%26%20B'],
  ['android', 'sms:0100?body=A%20%26%20B'],
])("a text's body stays text on %s", (platform, link) => {
  expect(textLink('0100', { body: 'A & B', platform })).toBe(link);
});

test('an email address cannot add fields to the message', () => {
  expect(emailLink('a?bcc=x@example.com')).toBe('mailto:a%3Fbcc%3Dx@example.com');
});
