import { toWesternDigits } from './text';

/** The first number as it is dialled: no extension, and no "(0)" after a country code. */
function dialable(phone: string) {
  const [number = ''] = /\+?[ (]*\d[\d\s()./-]*/.exec(toWesternDigits(phone)) ?? [];
  return (number.startsWith('+') ? number.replace('(0)', '') : number).replace(/[^+\d]/g, '');
}

export const callLink = (phone: string) => `tel:${dialable(phone)}`;

/** Android reads the body after `?` and iOS after `&`. */
export function textLink(phone: string, draft?: { body: string; platform: string }) {
  const link = `sms:${dialable(phone)}`;
  return draft
    ? `${link}${draft.platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(draft.body)}`
    : link;
}

export function emailLink(email: string, draft?: { subject: string; body: string }) {
  const link = `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
  return draft
    ? `${link}?subject=${encodeURIComponent(draft.subject)}&body=${encodeURIComponent(draft.body)}`
    : link;
}
